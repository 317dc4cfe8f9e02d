import { VideoView } from "expo-video";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import type { ListeningScript } from "@/api/contract/papers";
import { Page } from "@/components/layout/page";
import { Unreadable } from "@/components/papers/unreadable";
import { WithCachedPaper } from "@/components/papers/with-cached-paper";
import { Segments } from "@/components/ui/segments";
import { lineAt } from "@/lib/study/listening";
import type { CachedPaper } from "@/services/paper-shelf";

import { PlayerControls } from "./player-controls";
import { NEW_ATTEMPT, Quiz } from "./quiz";
import { Transcript } from "./transcript";
import { usePlayback } from "./use-playback";

const VIEWS = ["questions", "transcript"] as const;

function Player({ paper, script, uri }: CachedPaper) {
  const { t } = useTranslation();
  const { questions = [], transcript = [] } = script ?? {};
  const playback = usePlayback(uri);
  const [view, setView] = useState<keyof ListeningScript>(
    questions.length > 0 ? "questions" : "transcript",
  );
  const [attempt, setAttempt] = useState(NEW_ATTEMPT);

  if (playback.hasFailed)
    return (
      <Page title={paper.title}>
        <Unreadable />
      </Page>
    );

  return (
    <Page
      title={paper.title}
      scroll={false}
      top={
        questions.length > 0 && (
          <Segments
            label={t("study.listening.view")}
            options={VIEWS.map((value) => ({
              value,
              label: t(`study.listening.${value}`),
            }))}
            value={view}
            onChange={setView}
          />
        )
      }
      footer={<PlayerControls playback={playback} lines={transcript} />}
    >
      {/* A browser plays nothing unless the player has a view. */}
      <VideoView
        player={playback.player}
        nativeControls={false}
        playsInline
        style={{ width: 0, height: 0 }}
      />
      {view === "questions" ? (
        <Quiz questions={questions} attempt={attempt} onChange={setAttempt} />
      ) : (
        <Transcript
          lines={transcript}
          current={lineAt(transcript, playback.position)}
          onPick={playback.playFrom}
        />
      )}
    </Page>
  );
}

export function PlayerScreen() {
  const { t } = useTranslation();
  return (
    <WithCachedPaper title={t("study.listening.title")}>
      {(cached) => <Player key={cached.uri} {...cached} />}
    </WithCachedPaper>
  );
}
