import { execFileSync } from "node:child_process";
import { readFileSync } from "node:fs";
import path from "node:path";

import round from "lodash/round";
import { parse } from "yaml";
import { z } from "zod";

import {
  type ListeningScript,
  listeningScriptSchema,
} from "@/api/contract/papers";

const LETTERS = ["A", "B", "C", "D"];

const sectionsSchema = z.array(
  z.strictObject({
    directions: z.string(),
    talk: z.string().regex(/^([MW]: .+\n)+$/, "Each line starts with M: or W:"),
    questions: z.array(
      z.strictObject({
        prompt: z.string(),
        options: z.array(z.string()).length(LETTERS.length),
        answer: z.enum(LETTERS).transform((letter) => LETTERS.indexOf(letter)),
        explanation: z.string(),
      }),
    ),
  }),
);

const VOICES: Record<string, string> = { M: "rms", W: "slt" };
const ANNOUNCER = "awb";
/** Slows the voices to about 140 words a minute. */
const PACE = ["--setf", "duration_stretch=1.2"];
/** Those voices write 16-bit mono WAV at 16 kHz. */
const BYTES_PER_SECOND = 32_000;
const WAV_HEADER_BYTES = 44;
/** Seconds of silence after each kind of line. */
const PAUSES = { directions: 1.5, talk: 0.35, lastOfTalk: 1.5, question: 8 };

interface Cue {
  speaker?: string;
  text: string;
  pause: number;
}

function cuesOf(sections: z.infer<typeof sectionsSchema>): Cue[] {
  let asked = 0;
  return sections.flatMap(({ directions, talk, questions }) => [
    { text: directions, pause: PAUSES.directions },
    ...talk
      .trim()
      .split("\n")
      .map((line, index, lines) => ({
        speaker: line.charAt(0),
        text: line.slice("M: ".length),
        pause: index === lines.length - 1 ? PAUSES.lastOfTalk : PAUSES.talk,
      })),
    ...questions.map(({ prompt }) => ({
      text: `Question ${++asked}: ${prompt}`,
      pause: PAUSES.question,
    })),
  ]);
}

function speak(
  { speaker = "", text }: Omit<Cue, "pause">,
  scratch: string,
): Buffer {
  const wav = path.join(scratch, "line.wav");
  execFileSync("flite", [
    "-voice",
    VOICES[speaker] ?? ANNOUNCER,
    ...PACE,
    "-t",
    text,
    "-o",
    wav,
  ]);
  return readFileSync(wav).subarray(WAV_HEADER_BYTES);
}

/** Speaks a listening set into an MP3 file, a line at a time, which gives each line its exact times. */
export function record(
  source: string,
  file: string,
  scratch: string,
): ListeningScript {
  const sections = sectionsSchema.parse(parse(source));
  const sound: Buffer[] = [];
  let clock = 0;
  const transcript = cuesOf(sections).map(({ pause, ...line }) => {
    const speech = speak(line, scratch);
    sound.push(speech, Buffer.alloc(pause * BYTES_PER_SECOND));
    const start = clock;
    const end = start + speech.length / BYTES_PER_SECOND;
    clock = end + pause;
    return { start: round(start, 2), end: round(end, 2), ...line };
  });
  // A constant bit rate lets players seek exactly.
  execFileSync(
    "lame",
    ["--quiet", "-r", "-s", "16", "-m", "m", "--cbr", "-b", "24", "-", file],
    { input: Buffer.concat(sound), stdio: "pipe" },
  );
  return listeningScriptSchema.parse({
    transcript,
    questions: sections.flatMap((section) => section.questions),
  });
}
