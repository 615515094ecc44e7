#!/usr/bin/env bash
# Print tools/<name>.html to tools/<name>.pdf, and print each page count for spaces.csv.
# Arguments are passed to Chromium, which needs --no-sandbox when it runs as root.
set -euo pipefail
cd "$(dirname "$0")/tools"

for source_path in *.html; do
  name=${source_path%.html}
  chromium --headless --no-pdf-header-footer --log-level=3 "$@" --print-to-pdf="$name.pdf" "$source_path"
  echo "$name $(pdfinfo "$name.pdf" | grep Pages)"
done
