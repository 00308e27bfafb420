# Sourced by the phases that run Sentry's scripts.
source "$REACT_NATIVE_PATH/scripts/xcode/with-environment.sh"

SENTRY_MANIFEST=$("$NODE_BINARY" --print "require.resolve('@sentry/react-native/package.json')")
SENTRY_SCRIPTS="$(dirname "$SENTRY_MANIFEST")/scripts"

if [ -z "${SENTRY_AUTH_TOKEN:+set}" ]; then
  export SENTRY_DISABLE_AUTO_UPLOAD=true
fi
