#!/usr/bin/env bash
# Installs Swift and liblinphone for the Swift engine's tests. Debian 12 has no Swift, so they go
# into a Debian 13 tree, outside the checkout so that clones share it. Needs root.
set -euo pipefail

root=${OFFHOOK_SWIFT_ROOT:-/var/cache/offhook/swift}
[ -e "$root/.complete" ] && exit 0
export DEBIAN_FRONTEND=noninteractive

if [ ! -e "$root/.bootstrapped" ]; then
  command -v debootstrap >/dev/null ||
    apt-get install -y -qq -o DPkg::Lock::Timeout=600 --no-install-recommends debootstrap
  # shellcheck disable=SC2016 # apt expands the field, not the shell.
  mirror=$(apt-get indextargets --format '$(REPO_URI)' 'Label: Debian' | sed -n 1p)
  mkdir -p "$root"
  debootstrap --variant=minbase trixie "$root" "$mirror"
  echo "deb-src $mirror trixie main" >>"$root/etc/apt/sources.list"
  touch "$root/.bootstrapped"
fi

# The source package holds the generator of liblinphone's Swift wrapper.
chroot "$root" bash -euc '
  apt-get update -qq
  apt-get install -y -qq --no-install-recommends -o Dpkg::Options::=--force-unsafe-io \
    swiftlang swiftlang-dev liblinphone-dev doxygen dpkg-dev python3-pystache python3-six
  cd /usr/src
  rm -rf linphone
  apt-get source -qq --download-only linphone
  dpkg-source --no-check -x linphone_*.dsc linphone
  rm linphone_*
  apt-get clean
'
touch "$root/.complete"
