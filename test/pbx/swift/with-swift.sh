#!/usr/bin/env bash
# Runs a command with the /usr that .ci/swift.sh installed. The mount is private to the command,
# and every other path stays as it is.
set -euo pipefail

root=${OFFHOOK_SWIFT_ROOT:-/var/cache/offhook/swift}
[ -e "$root/.complete" ] || {
  echo 'Swift is missing: run ".ci/run swift".' >&2
  exit 1
}
# shellcheck disable=SC2016 # The inner shell expands its own arguments.
exec unshare --mount sh -ec 'mount --bind "$0/usr" /usr; PATH=/usr/bin exec "$@"' "$root" "$@"
