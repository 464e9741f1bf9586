#!/usr/bin/env bash
# Checks the style of all Kotlin. Arguments go to ktlint: `--format` fixes what it can, and paths
# narrow the check.
set -euo pipefail
cd "$(dirname "$0")/.."

version=1.8.0
prefix=${XDG_CACHE_HOME:-$HOME/.cache}/offhook/ktlint-$version
jar=$prefix/libexec/ktlint/ktlint-cli-all.jar
[ -e "$jar" ] ||
  micromamba create --yes --quiet --prefix "$prefix" --channel conda-forge --no-deps "ktlint=$version"

files=()
[[ "$*" == *.kt* ]] || mapfile -t files < <(git ls-files --cached --others --exclude-standard '*.kt')
java -jar "$jar" --relative "$@" "${files[@]}"
