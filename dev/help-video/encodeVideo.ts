import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';

import type { VideoFrame } from './VideoRecorder';

// Blending neighbouring frames turns each cut into a short fade.
const VIDEO_FILTER = 'fps=25,tmix=frames=3,scale=out_color_matrix=bt709,format=yuv420p';

/** Writes H.264 that both platforms play, with its index first so that it starts before it has loaded. */
export function encodeVideo(frames: VideoFrame[], listFile: string, outputFile: string): void {
  const entries = frames.map(({ file, seconds }) => `file '${file}'\nduration ${seconds}`);
  // The concat demuxer ignores the duration of the last entry.
  writeFileSync(listFile, [...entries, entries.at(-1)].join('\n'));
  runFfmpeg(
    ['-f', 'concat', '-safe', '0', '-i', listFile, '-vf', VIDEO_FILTER],
    ['-c:v', 'libx264', '-profile:v', 'main', '-preset', 'slow', '-crf', '24'],
    ['-colorspace', 'bt709', '-color_primaries', 'bt709', '-color_trc', 'bt709'],
    ['-movflags', '+faststart', outputFile],
  );
}

export function extractPoster(videoFile: string, outputFile: string): void {
  // JPEG decoders assume the BT.601 colour matrix.
  runFfmpeg(
    ['-i', videoFile, '-frames:v', '1', '-vf', 'scale=in_color_matrix=bt709:out_color_matrix=bt601'],
    ['-q:v', '3', outputFile],
  );
}

function runFfmpeg(...argumentGroups: string[][]): void {
  execFileSync('ffmpeg', ['-y', '-loglevel', 'error', ...argumentGroups.flat()], { stdio: 'inherit' });
}
