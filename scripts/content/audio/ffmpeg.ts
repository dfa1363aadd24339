import { ContentError } from "../errors";
import { runProgram } from "./programs";

const TARGET_LUFS = -16;
const TOLERANCE_LU = 0.5;
const SILENCE_LUFS = -70;
const MAX_ENCODE_COUNT = 6;
const SAMPLE_RATE_HZ = 22050;
const INITIAL_PEAK_LIMIT = 0.79;
const MAX_TRUE_PEAK_DBFS = -0.3;
// At this bit rate the default coder, twoloop, adds spikes of up to 3 dB to speech.
const CODEC_ARGS = ["-c:a", "aac", "-aac_coder", "fast", "-b:a", "48k"];

type Measurement = { loudnessLufs: number; truePeakDbfs: number; durationMs: number };

function runFfmpeg(inputFile: string, outputArgs: string[]): string {
  const args = ["-nostdin", "-hide_banner", "-nostats", "-y", "-i", inputFile, "-vn"];
  const { hasSucceeded, stderr } = runProgram("ffmpeg", [...args, ...outputArgs]);
  if (!hasSucceeded) throw new ContentError(`ffmpeg failed: ${stderr.split("\n").at(-1)}`);
  return stderr;
}

export function measureAudio(file: string): Measurement {
  const log = runFfmpeg(file, ["-af", "ebur128=peak=true:framelog=verbose", "-f", "null", "-"]);
  const [, hours, minutes, seconds] = /Duration: (\d+):(\d+):([\d.]+)/.exec(log) ?? [];
  const summary = log.slice(log.lastIndexOf("Summary:"));
  return {
    loudnessLufs: Number(/I:\s+(\S+) LUFS/.exec(summary)?.[1]),
    truePeakDbfs: Number(/Peak:\s+(\S+) dBFS/.exec(summary)?.[1]),
    durationMs: Math.round(((Number(hours) * 60 + Number(minutes)) * 60 + Number(seconds)) * 1000),
  };
}

/** Decodes any supported file to mono floating-point WAV at the recitations' sample rate. */
export function decodeAudio(inputFile: string, wavFile: string): void {
  runFfmpeg(inputFile, ["-ac", "1", "-ar", `${SAMPLE_RATE_HZ}`, "-c:a", "pcm_f32le", wavFile]);
}

/**
 * Encodes a mono WAV file as AAC at TARGET_LUFS, cut or padded to `durationMs`. The limiter lowers
 * the loudness and the encoder raises the peaks, so each pass corrects what the last one measured.
 */
export function encodeRecitation(wavFile: string, m4aFile: string, durationMs: number): void {
  const { loudnessLufs } = measureAudio(wavFile);
  if (!(loudnessLufs > SILENCE_LUFS)) throw new ContentError("the audio is silent");
  let gainDb = TARGET_LUFS - loudnessLufs;
  let peakLimit = INITIAL_PEAK_LIMIT;

  for (let encodeCount = 0; encodeCount < MAX_ENCODE_COUNT; encodeCount += 1) {
    const filters = [
      `volume=${gainDb.toFixed(1)}dB`,
      `alimiter=limit=${peakLimit.toFixed(2)}:level=false:latency=true`,
      "apad",
    ];
    runFfmpeg(wavFile, [
      ...["-af", filters.join(","), "-t", `${durationMs}ms`, ...CODEC_ARGS],
      ...["-movflags", "+faststart", "-map_metadata", "-1", "-bitexact", m4aFile],
    ]);
    const result = measureAudio(m4aFile);
    const errorLu = TARGET_LUFS - result.loudnessLufs;
    const isPeakSafe = result.truePeakDbfs <= MAX_TRUE_PEAK_DBFS;
    if (Math.abs(errorLu) <= TOLERANCE_LU && isPeakSafe) return;
    gainDb += errorLu;
    if (!isPeakSafe) peakLimit *= 0.85;
  }
  throw new ContentError(`the audio cannot reach ${TARGET_LUFS} LUFS without clipping`);
}
