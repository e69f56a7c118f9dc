#!/bin/sh
# Lints and type-checks the training code. Missing tools come from conda-forge, into .cache/.
set -eu
cd "$(dirname "$0")"
cache="$PWD/../.cache"
PATH="$cache/python/bin:$PATH"
if ! command -v ruff >/dev/null || ! command -v mypy >/dev/null; then
  command -v micromamba >/dev/null || { echo 'Install ruff and mypy, or micromamba.' >&2; exit 1; }
  micromamba create -y -q -p "$cache/python" -c conda-forge python=3.12 ruff mypy numpy pillow
fi
ruff format --check --no-cache .
ruff check --no-cache .
for pipeline in */; do mypy --cache-dir "$cache/mypy" "$pipeline"; done
