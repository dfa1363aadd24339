export type TrackKind = "recitation" | "explanation";

export type Track = { supplicationId: number; trackKind: TrackKind };

/** The IDs being read and played: the catalog (`listId` is null) or one list. Never empty. */
export type PlaybackQueue = { listId: string | null; supplicationIds: readonly number[] };

/** Repeat and auto-next apply to "queue" only. "single" plays one recitation, "range" one phrase. */
type PlaybackMode = "queue" | "single" | "range";

/** The interval of a track that may be played. */
export type PlaybackRange = { startMs: number; endMs: number };

type ExplanationStatus = "idle" | "loading" | "ready" | "offline" | "error";

export type PlaybackState = {
  queue: PlaybackQueue;
  /** The supplication on the Reader's visible page. Always in `queue`. */
  visibleId: number;
  /** Null when nothing has been started or playback has ended. May be outside `queue`. */
  track: Track | null;
  playbackMode: PlaybackMode;
  /** Also true while a track that will play is loading or buffering. */
  isPlaying: boolean;
  positionMs: number;
  /** 0 while `track` is null or an explanation's duration is unknown. */
  durationMs: number;
  /**
   * The state of the explanation of `track.supplicationId`. `trackKind` is "explanation" for
   * "loading" and "ready"; for "offline" and "error" the track is the entry's recitation.
   */
  explanationStatus: ExplanationStatus;
};

export type ExplanationSource = {
  isOnline(): Promise<boolean>;
  /** Loads `url` into the player without playing it. Rejects on an HTTP or decoding error. */
  load(url: string): Promise<void>;
};
