theme: Containers in the dock
blurb: Follow a container's log, then make sense of the tables that Docker prints.
scenarios:
  - title: What is the container saying?
    task: |
      The Docker container named `shop` is misbehaving, and its log is days long. You want the recent part, and then to watch as you click around the site.

      Write one `docker` command that shows the last 50 lines of the log of `shop` and keeps printing new lines as they come. You do not need `sudo`.
    hints:
      - The subcommand is `logs`, and the container's name comes last.
      - As with `tail`, the option `-f` follows new lines.
      - '`--tail` with a number sets how many old lines to show first.'
    solution: docker logs -f --tail 50 shop
    steps:
      - code: docker logs
        says: Prints what a container has written.
      - code: -f
        says: Keeps following new lines.
      - code: --tail 50
        says: Starts with only the last 50.
    alternative: docker container logs --follow --tail 50 shop
    accepted:
      - docker logs -f -n 50 shop
      - docker logs --follow --tail=50 shop
      - docker logs shop -f --tail 50
      - docker logs shop -f -n 50
      - docker container logs -f -n 50 shop
      - docker container logs -f --tail 50 shop
      - docker container logs -f --tail=50 shop
      - docker container logs --tail 50 -f shop
      - docker container logs -n 50 -f shop
      - docker container logs --follow -n 50 shop
      - docker container logs shop -f --tail 50
      - sudo docker container logs -f --tail 50 shop
      - sudo docker logs -f --tail 50 shop
      - sudo docker logs -f -n 50 shop
    wrong:
      - answer: docker logs --tail 50 shop
        why: It prints 50 lines and stops.
      - answer: docker logs -f shop
        why: It follows, but first prints the whole log.
    commands: [docker]

  - title: Which containers crashed?
    task: |
      A colleague has sent you `containers.txt`, saved from `docker ps -a`. A container that has stopped shows `Exited` and its exit code in brackets. Code 0 means that it finished well.

      Print the name of each container that exited with any other code, one a line, in any order. The name is the last column.
    setup: |
      row() { printf '%-14s %-14s %-14s %-28s %s\n' "$@"; }
      {
        row 'CONTAINER ID' IMAGE CREATED STATUS NAMES
        if ((V)); then row 7e21b6c40d98 cron:3 '1 day ago' 'Up 25 hours' timer; fi
        row 3fa81c09d2e4 nginx:1.27 '2 days ago' 'Up 2 days (healthy)' web
        row 91bd07e5a6c3 shop:4.2 '5 hours ago' 'Exited (137) 2 hours ago' $(by worker indexer resizer)
        row c60e2b7714af shop:4.2 '5 hours ago' 'Exited (0) 5 hours ago' migrate
        row 07d4f9a3be51 redis:7 '3 weeks ago' "$(by 'Up About an hour' 'Exited (2) 3 days ago' 'Up 9 days')" cache
        row e2a55c18f09b mailer:1.0 '6 days ago' 'Exited (1) About an hour ago' $(by mailer notifier digest)
        row 5b9c3d60aa72 backup:2 '8 days ago' 'Exited (10) 7 days ago' backup
      } > containers.txt
    check: {output: unordered}
    hints:
      - The columns hold spaces, so counting fields from the left will not work. Match the text of the status instead.
      - 'A code that is not zero starts with a digit from 1 to 9: `Exited \([1-9]`.'
      - In awk, `$NF` is the last field, however many there are.
    solution: awk '/Exited \([1-9]/ {print $NF}' containers.txt
    steps:
      - code: /Exited \([1-9]/
        says: Picks the lines with an exit code that is not 0.
      - code: '{print $NF}'
        says: Prints the last field.
    alternative: grep Exited containers.txt | grep -vF '(0)' | sed 's/.* //'
    wrong:
      - answer: awk '/Exited/ {print $NF}' containers.txt
        why: That includes the job that finished well.
      - answer: grep 'Exited (1)' containers.txt | awk '{print $NF}'
        why: A crash can have any code, such as 137.
    commands: [awk, grep, docker]

  - title: Gigabytes and megabytes
    task: |
      The build server is full of images. `images.txt` has a header, then the columns repository, tag and size. Sizes end in `kB`, `MB` or `GB`, and each unit is 1000 times the one before.

      For each repository, print its name, a space and the total size of its images in megabytes, with one decimal place and no unit, like `shop 2450.0`. Any order will do.
    setup: |
      roll a 11 19; roll b 200 899; roll c 40 90
      printf '%-12s %-8s %s\n' REPOSITORY TAG SIZE shop 4.2 ${a:0:1}.${a:1}GB proxy latest $c.5MB shop 4.1 ${b}MB $(by hello probe pause) latest $(by 700 300 900)kB trainer gpu $(by 6.25 4.75 8.5)GB proxy tiny 800kB trainer cpu $((b + 31))MB > images.txt
    check: {output: unordered}
    hints:
      - Turn every size into megabytes before you add it to anything.
      - In awk, `$3 + 0` reads the number at the start of `1.5GB`, and `$3 ~ /GB/` tests the unit.
      - Multiply by 1000 for GB and divide by 1000 for kB. Add to `sum[$1]`, and print with `printf "%s %.1f\n"` at the end.
    solution: |
      awk 'NR > 1 {mb = $3 + 0; if ($3 ~ /GB/) mb *= 1000; if ($3 ~ /kB/) mb /= 1000; sum[$1] += mb}
        END {for (r in sum) printf "%s %.1f\n", r, sum[r]}' images.txt
    steps:
      - code: mb = $3 + 0
        says: Reads the number and ignores the letters after it.
      - code: if ($3 ~ /GB/) mb *= 1000; if ($3 ~ /kB/) mb /= 1000
        says: Converts the other two units.
      - code: printf "%s %.1f\n", r, sum[r]
        says: Prints each total with one decimal place.
    alternative: sed '1d; s/GB$/ 1000/; s/MB$/ 1/; s/kB$/ 0.001/' images.txt | awk '{sum[$1] += $3 * $4} END {for (r in sum) printf "%s %.1f\n", r, sum[r]}'
    wrong:
      - answer: awk 'NR > 1 {sum[$1] += $3} END {for (r in sum) printf "%s %.1f\n", r, sum[r]}' images.txt
        why: It adds the numbers as if all the units were the same.
      - answer: |
          awk 'NR > 1 {sum[$1] += $3 * ($3 ~ /GB/ ? 1000 : 1)} END {for (r in sum) printf "%s %.1f\n", r, sum[r]}' images.txt
        why: Kilobytes are counted as megabytes.
    commands: [awk, sed, docker]
