import type { ReactElement } from 'react';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { soundSettingsChanged } from '@/store/music/slice';
import type { SoundSettings } from '@/types/music';
import { SwitchRow } from '../ui/Rows';

interface Props {
  name: Exclude<keyof SoundSettings, 'maxEffortTracks'>;
  label: string;
  detail: string;
}

export function SoundSwitch({ name, ...row }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const isOn = useAppSelector(({ data }) => data.soundSettings[name]);
  return (
    <SwitchRow
      {...row}
      value={isOn}
      onChange={(value) => dispatch(soundSettingsChanged({ [name]: value }))}
    />
  );
}

export function SoundSwitches(): ReactElement {
  return (
    <>
      <SoundSwitch name="sound" label="Sound" detail="Ends each rest with 3-2-1 and a chime" />
      <SoundSwitch name="voice" label="Voice" detail="Says each set, as “Set 3, five reps”, and the result" />
      <SoundSwitch name="vibration" label="Vibration" detail="As you count reps, and as each rest ends" />
    </>
  );
}
