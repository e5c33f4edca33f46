name: haproxy
category: servers
level: Advanced
tier: 2
summary: Balance TCP and HTTP traffic across several servers
keywords: [load balancer, reverse proxy, high availability, health check, failover,
  check a configuration file]
syntax: haproxy -f FILE [OPTION]...
description: >-
  Accepts connections and spreads them over a pool of back ends, leaving out any that fail a health
  check. You call it by hand mainly to validate or debug a configuration.
package: haproxy
flags:
- {flag: -f, value: FILE, meaning: Read this configuration file or directory}
- {flag: -c, meaning: Check the configuration and leave}
- {flag: -d, meaning: Stay in the foreground and print each exchange}
- {flag: -D, meaning: Run in the background}
examples:
- code: sudo haproxy -c -f /etc/haproxy/haproxy.cfg
  explain: Check the load balancer configuration /etc/haproxy/haproxy.cfg
- code: haproxy -d -f test.cfg
  explain: Run the load balancer from test.cfg in debug mode
- code: haproxy -D -f test.cfg
  explain: Run the load balancer from test.cfg in the background
tips:
- Health checks are off until you add the word check to each server line.
related: [nginx, caddy, varnishadm]
twins: [nginx, caddy]
