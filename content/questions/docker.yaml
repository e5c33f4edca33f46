- id: port-order
  type: mistake
  goal: reach a container's port 80 at port 8080 of your machine
  code: docker run -p 80:8080 nginx
  answer: The two numbers are the wrong way round
  wrong:
    - -p has to come after the image
    - Publishing one port takes a capital -P
    - Ports are published only together with -d
  explanation: -p takes your machine's port first and the container's second.
- id: flag-after-image
  type: mistake
  goal: start nginx in the background
  code: docker run nginx -d
  answer: -d is handed to the container as an argument
  wrong:
    - The background flag is -b
    - The image needs a tag
    - -d deletes the container when it stops
  explanation: Everything after the image belongs to the container, so docker's flags go before it.
- id: run-or-exec
  type: mistake
  goal: open a shell in the running container named web
  code: docker run -it web sh
  answer: run starts a new container from an image
  wrong:
    - -it has to come after the name
    - A container is named by its ID alone
    - The shell has to follow -c
  explanation: To enter a container that is running, use docker exec -it web sh.
