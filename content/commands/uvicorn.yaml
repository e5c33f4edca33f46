name: uvicorn
category: servers
level: Intermediate
tier: 2
summary: Serve an asynchronous Python ASGI application
keywords: [fastapi, starlette, websocket server, async python, development server]
syntax: uvicorn [OPTION]... MODULE:VARIABLE
description: >-
  Runs FastAPI and other asynchronous applications, WebSockets included. One process can hold many
  connections open at once.
package: uvicorn
flags:
- {flag: --host, value: ADDRESS, meaning: Listen on this address}
- {flag: --port, value: PORT, meaning: Listen on this port instead of 8000}
- {flag: --reload, meaning: Restart when the code changes}
- {flag: --workers, value: NUM, meaning: Run this many processes}
examples:
- code: uvicorn server:app --reload
  explain: Serve the ASGI application server:app, restarting when the code changes
- code: uvicorn server:app --host 0.0.0.0 --port 8080
  explain: Serve the ASGI application server:app on the address 0.0.0.0 and port 8080
- code: uvicorn server:app --workers 4
  explain: Serve the ASGI application server:app with 4 processes
tips:
- It listens on 127.0.0.1 by default, which in a container means that a published port reaches nothing.
related: [gunicorn, nginx, python]
twins: [gunicorn]
unlisted:
  --reload: Listed by --help; the manual page leaves it out
  --workers: Listed by --help; the manual page leaves it out
