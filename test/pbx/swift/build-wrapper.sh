#!/usr/bin/env bash
# Generates and compiles linphonesw, the Swift wrapper that the iOS pod ships, in the folder $1.
set -euo pipefail
mkdir -p "$1"
cd "$1"

source=/usr/src/linphone
headers=/usr/include/linphone

{
  sed -e "s|@DOXYGEN_INPUT@|$headers $headers/api $headers/enums|" \
    -e "s|@LINPHONE_HEADER_ROOT_DIR@|$source/include|; s|@top_srcdir@|$source|" \
    "$source/coreapi/help/doc/doxygen/Doxyfile.in"
  printf '%s\n' GENERATE_{HTML,LATEX,MAN}=NO HAVE_DOT=NO RECURSIVE=NO 'FILE_PATTERNS=*.h'
} | doxygen - >doxygen.log 2>&1

# The generator asks git for a version, and a source package has no repository.
sed 's/subprocess.check_output(\["git", "describe"\])/b"debian"/' \
  "$source/wrappers/swift/genwrapper.py" >genwrapper.py
cp "$source"/wrappers/swift/*.mustache .
PYTHONPATH=$source/tools python3 -B genwrapper.py xml >generator.log 2>&1

cp "$source/wrappers/swift/Modules/swift-umbrella.h" linphone.h
echo 'module linphone [system] { header "linphone.h" link "linphone" link "bctoolbox" link "belle-sip" export * }' \
  >module.modulemap

swiftc -suppress-warnings -swift-version 4 -I . -module-name linphonesw \
  -emit-module -emit-library -static LinphoneWrapper.swift
