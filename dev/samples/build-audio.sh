#!/usr/bin/env bash
# Synthesise audio/<name>.m4a from audio/<name>.txt, and print each duration for spaces.csv.
set -euo pipefail
cd "$(dirname "$0")/audio"

temporary_directory=$(mktemp -d)
trap 'rm -r "$temporary_directory"' EXIT

# Arguments: the Flite voice, the silence after each paragraph in seconds, and the file stems.
synthesise_audio() {
  local voice=$1 silence_sec=$2 name paragraph
  for name in "${@:3}"; do
    grep . "$name.txt" | while read -r paragraph; do
      flite -voice "$voice" --setf duration_stretch=1.12 -t "$paragraph" -o "$temporary_directory/paragraph.wav"
      ffmpeg -nostdin -v error -i "$temporary_directory/paragraph.wav" -af "apad=pad_dur=$silence_sec" -f s16le -ar 16000 -
    done >"$temporary_directory/speech.pcm"
    ffmpeg -v error -y -f s16le -ar 16000 -i "$temporary_directory/speech.pcm" \
      -c:a aac -b:a 32k -movflags +faststart "$name.m4a"
    printf '%s %.0f\n' "$name" "$(ffprobe -v error -show_entries format=duration -of csv=p=0 "$name.m4a")"
  done
}

synthesise_audio rms 0.7 sleeping-well-after-50 making-friends-with-protein starting-again-at-70 \
  what-pain-is-telling-you small-habits-that-last
synthesise_audio slt 6 a-quiet-start from-head-to-toe by-the-sea ready-for-sleep when-worry-takes-over
