/** Red, and repeated until it is mended or the operator pauses. */
export type AlarmKind =
  | 'detach'
  | 'silence'
  | 'write_failed'
  | 'no_valid_points'
  | 'battery_critical';

/** A chime and a banner. */
export type NoticeKind =
  | 'mode_mismatch'
  | 'negative_conductivity'
  | 'saturated'
  | 'held_up'
  | 'app_error'
  | 'low_supply'
  | 'damaged_stream'
  | 'repeated_dropouts'
  | 'fix_now_internal'
  | 'fix_now_mock'
  | 'fix_alternating'
  | 'many_rejected'
  | 'moving_while_paused'
  | 'charger_too_weak'
  | 'battery_short'
  | 'battery_low';

export type Notice = {
  kind: NoticeKind;
  details: Record<string, string | number>;
  at: number;
};

export type Tone =
  'alarm' | 'resumed' | 'prompt' | 'notice' | 'saved' | 'refused';

/** Neither call throws: a broken speaker must not stop the logging. */
export type Signaller = {
  play(tone: Tone): void;
  vibrate(tone: Tone): void;
};
