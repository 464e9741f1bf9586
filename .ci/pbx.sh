#!/usr/bin/env bash
# Installs what `npm run test:pbx`, `bench:line` and `soak` need. For root on Debian 12.
set -euo pipefail

tools=/opt/offhook-pbx
packages=(
  # The PBX, the far ends and the network between them
  kamailio kamailio-{tls,utils,extra}-modules rtpengine-daemon
  linphone-cli baresip-core sip-tester iproute2 nftables tcpdump openssl sox
  # liblinphone, and what generates and compiles its Java binding
  liblinphone-dev libbellesip-dev libbctoolbox-dev libmediastreamer-dev libortp-dev
  openjdk-17-jdk-headless g++ doxygen python3-pystache python3-six dpkg-dev libgoogle-gson-java
)

if ! dpkg --status "${packages[@]}" >/dev/null 2>&1; then
  apt-get update -qq
  DEBIAN_FRONTEND=noninteractive apt-get install -qq --no-install-recommends \
    -o DPkg::Lock::Timeout=600 "${packages[@]}"
fi

mkdir -p "$tools"

# The binding's generator is only in the source package. A private apt state fetches it without
# adding source lists to the system.
if [ ! -d "$tools/linphone" ]; then
  scratch=$(mktemp -d)
  mkdir -p "$scratch"/{lists/partial,cache,sources}
  sed 's/^Types: deb$/Types: deb-src/' /etc/apt/sources.list.d/debian.sources \
    >"$scratch/sources/debian.sources"
  private=(-qq -o Dir::Etc::sourcelist=/dev/null -o "Dir::Etc::sourceparts=$scratch/sources"
    -o "Dir::State::lists=$scratch/lists" -o "Dir::Cache=$scratch/cache")
  apt-get "${private[@]}" update
  (cd "$scratch" && apt-get "${private[@]}" source --download-only linphone)
  dpkg-source --extract "$scratch"/linphone_*.dsc "$scratch/linphone"
  mv "$scratch/linphone" "$tools/linphone"
  rm -r "$scratch"
fi

if [ ! -x "$tools/kotlin/bin/kotlinc" ]; then
  micromamba create --yes --quiet --no-deps --prefix "$tools/kotlin" --channel conda-forge \
    kotlin=2.1.0
fi
