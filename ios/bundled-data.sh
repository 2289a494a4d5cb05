#!/bin/bash
# An Xcode build phase. It stops a release build that lacks its keys or its data, and puts
# assets/bundled (the venue pack and the food model) into the app as the folder "bundled".
set -eo pipefail

source "$SRCROOT/.xcode.env"
if [[ -f "$SRCROOT/.xcode.env.local" ]]; then
  source "$SRCROOT/.xcode.env.local"
fi
export PATH="$(dirname "$NODE_BINARY"):$PATH:/opt/homebrew/bin:/usr/local/bin"
cd "$SRCROOT/.."

if [[ "$CONFIGURATION" = *Debug* ]]; then
  npm run -s venues:ensure
elif [[ -z "$MAPS_API_KEY" || -z "$GOOGLE_IOS_CLIENT" || -z "$GOOGLE_WEB_CLIENT" ]]; then
  echo "error: A release build needs MAPS_API_KEY, GOOGLE_IOS_CLIENT and GOOGLE_WEB_CLIENT in ios/Config/Keys.xcconfig. See docs/releasing.md." >&2
  exit 1
else
  npm run -s venues:ensure -- --store
  npm run -s food:model -- --verify
fi

target="${TARGET_BUILD_DIR:?}/${UNLOCALIZED_RESOURCES_FOLDER_PATH:?}/bundled"
rm -rf "$target"
mkdir -p "$target"
cp -R assets/bundled/. "$target"
