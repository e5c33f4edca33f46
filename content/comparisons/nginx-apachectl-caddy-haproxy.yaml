title: Web servers and proxies
commands:
- name: nginx
  purpose: Serves files and fronts applications.
  keyFlags: -t, -s, -T
  pickWhen: You want the common, well-documented choice.
- name: apachectl
  purpose: Controls Apache, with its modules and .htaccess files.
  keyFlags: -t, -S, -M
  pickWhen: The application expects Apache.
- name: caddy
  purpose: Serves sites and manages their certificates itself.
  keyFlags: run, file-server, reverse-proxy
  pickWhen: You want HTTPS with the least configuration.
- name: haproxy
  purpose: Spreads traffic over checked back ends.
  keyFlags: -c, -f
  pickWhen: Balancing and failover are the main job.
