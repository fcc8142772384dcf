#!/bin/bash
# Xcode's bundling phase runs this with the variables of .xcode.env and .xcode.env.local.
set -e

react_native_script="$REACT_NATIVE_PATH/scripts/react-native-xcode.sh"
if [ -z "$SENTRY_AUTH_TOKEN" ]; then
  exec "$react_native_script"
fi

# Sentry's script runs React Native's, then uploads the source map.
sentry_manifest=$("$NODE_BINARY" --print "require.resolve('@sentry/react-native/package.json')")
exec /bin/bash "$(dirname "$sentry_manifest")/scripts/sentry-xcode.sh" "$react_native_script"
