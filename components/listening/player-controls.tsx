import Slider from "@react-native-community/slider";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { ListeningScript } from "@/api/contract/papers";
import { IconButton } from "@/components/ui/button";
import { ChoiceSheet } from "@/components/ui/choice-sheet";
import { Icon, type IconName } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useColors } from "@/hooks/use-theme";
import { formatClock, lineAt, SPEEDS } from "@/lib/study/listening";
import { useStudyChoices } from "@/store/study";

import type { Playback } from "./use-playback";

const formatSpeed = (speed: number) => `${speed}×`;

function SpeedButton() {
  const { t } = useTranslation();
  const { speed, choose } = useStudyChoices();
  const [isChoosing, setChoosing] = useState(false);
  return (
    <>
      <Touchable
        role="button"
        label={`${t("study.listening.speed")} ${formatSpeed(speed)}`}
        onPress={() => setChoosing(true)}
        className="min-h-11 min-w-11 items-center justify-center"
      >
        <Text strong>{formatSpeed(speed)}</Text>
      </Touchable>
      <ChoiceSheet
        open={isChoosing}
        onClose={() => setChoosing(false)}
        title={t("study.listening.speed")}
        options={SPEEDS.map((value) => ({ value, label: formatSpeed(value) }))}
        value={speed}
        onChange={(value) => choose({ speed: value })}
      />
    </>
  );
}

function SeekBar({
  playback: { position, duration, seek },
}: {
  playback: Playback;
}) {
  const { t } = useTranslation();
  const colors = useColors();
  const [dragged, setDragged] = useState<number>();
  const shown = dragged ?? position;

  function move(seconds: number) {
    if (dragged !== undefined) setDragged(seconds);
    // A screen reader moves it without a drag. In a browser it also echoes each position that it is given.
    else if (Math.abs(seconds - position) >= 1) seek(seconds);
  }

  return (
    <View className="flex-row items-center gap-2">
      <Text variant="caption" color="muted" className="min-w-8">
        {formatClock(shown)}
      </Text>
      <Slider
        aria-label={t("study.listening.position")}
        aria-valuemax={Math.round(duration)}
        aria-valuenow={Math.round(shown)}
        tapToSeek
        value={shown}
        maximumValue={Math.max(duration, 1)}
        onSlidingStart={setDragged}
        onValueChange={move}
        onSlidingComplete={(seconds) => {
          seek(seconds);
          setDragged(undefined);
        }}
        minimumTrackTintColor={colors["blue-solid"]}
        maximumTrackTintColor={colors.line}
        thumbTintColor={colors["blue-solid"]}
        style={{ flex: 1, height: 44 }}
      />
      <Text variant="caption" color="muted" className="min-w-8 text-right">
        {formatClock(duration)}
      </Text>
    </View>
  );
}

export function PlayerControls({
  playback,
  lines,
}: {
  playback: Playback;
  lines: ListeningScript["transcript"];
}) {
  const { t } = useTranslation();
  const current = lineAt(lines, playback.position);
  const action = playback.isPlaying ? "pause" : "play";

  function drawJump(icon: IconName, label: string, step: number) {
    const line = lines[current + step];
    return (
      <IconButton
        icon={icon}
        label={label}
        disabled={!line}
        onPress={() => line && playback.playFrom(line.start)}
      />
    );
  }

  return (
    <View className="-mt-1">
      <SeekBar playback={playback} />
      <View className="flex-row items-center justify-between">
        <SpeedButton />
        {drawJump("play-skip-back", t("study.listening.previous"), -1)}
        <Touchable
          role="button"
          label={t(`study.listening.${action}`)}
          onPress={playback.toggle}
          className="h-14 w-14 items-center justify-center rounded-full bg-action"
        >
          <Icon name={action} size={26} color="white" />
        </Touchable>
        {drawJump("play-skip-forward", t("study.listening.next"), 1)}
        {drawJump("repeat", t("study.listening.repeat"), 0)}
      </View>
    </View>
  );
}
