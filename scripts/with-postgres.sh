#!/usr/bin/env bash
# Runs a command with TEST_DATABASE_URL set to a throwaway PostgreSQL on loopback. For Debian and Ubuntu.
set -euo pipefail

find_programs() { printf '%s\n' /usr/lib/postgresql/*/bin | sort -V | tail -n 1; }
if [ ! -x "$(find_programs)/initdb" ]; then
  apt-get update
  DEBIAN_FRONTEND=noninteractive apt-get install --yes postgresql
fi
programs=$(find_programs)

# PostgreSQL refuses to run as root.
cluster=$(mktemp -d)
owner=()
if [ "$(id -u)" = 0 ]; then
  chown postgres "$cluster"
  owner=(runuser -u postgres --)
fi
pg() { (cd "$cluster" && "${owner[@]}" "$programs/$1" --pgdata "$cluster/data" "${@:2}" >/dev/null); }
trap 'pg pg_ctl stop --mode immediate; rm -rf "$cluster"' EXIT

port=$(node -e 'const s = net.createServer().listen(0, "127.0.0.1", () => { console.log(`${s.address().port}`); s.close(); })')
pg initdb --username slam --auth trust --encoding UTF8 --no-locale
pg pg_ctl start --wait --log "$cluster/log" --options "-h 127.0.0.1 -p $port -k $cluster"

TEST_DATABASE_URL="postgres://slam@127.0.0.1:$port/postgres" "$@"
