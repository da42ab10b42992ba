#!/bin/bash
# Xcode runs this before it compiles the app.
set -e
cd "$(dirname "$0")/.."

if [ "$CONFIGURATION" = Release ]; then
  "$NODE_BINARY" --import tsx scripts/checkReleaseSettings.ts
fi

# Xcode read Generated.xcconfig before this ran, so new values need another build.
settings=$("$NODE_BINARY" --import tsx scripts/printNativeSettings.ts)
if [ "$settings" != "$(cat ios/Generated.xcconfig)" ]; then
  echo "$settings" > ios/Generated.xcconfig
  echo "error: The app's domain or version has changed. Build again to use it." >&2
  exit 1
fi
