#!/usr/bin/env bash
# Started by run.mts, as the first process of an empty network namespace.
set -euo pipefail

# Janus ignores loopback, and coturn refuses to relay to private addresses.
export PUBLIC_ADDRESS=198.51.100.1
export REDIS_URL=redis://127.0.0.1:6379/0

ip link set lo up
ip link add veth0 type veth peer name veth1
ip address add "$PUBLIC_ADDRESS/24" dev veth0
ip link set veth0 up
ip link set veth1 up
# Janus takes its address from the default route, which here ends at veth1.
ip route add default dev veth0
# Name lookups then fail at once, instead of timing out on that route.
ip rule add dport 53 unreachable
redis-server --bind 127.0.0.1 --save '' >/dev/null &

test_sms() {
  (cd server && .venv/bin/pytest tests/telephony "$@")
}

test_calls() {
  playwright test --config e2e/telephony.config.ts "$@"
}

if (($# == 0)); then
  test_sms
  test_calls
else
  "test_$1" "${@:2}"
fi
