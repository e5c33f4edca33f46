theme: A brand-new server
blurb: Lay out the folders, reach a database that is closed to the outside, and give everyone a home.
scenarios:
  - title: Lay out the folders
    task: |
      The installer for your notes app expects its folders to be there already. So far there is not even a `notes-app` folder.

      In your home, create the folders `notes-app/data/uploads`, `notes-app/data/cache` and `notes-app/logs`, and no others but the ones that lead to them.
    setup: |
      put install.txt "notes-app $(by 3.1 3.2 4.0) needs these folders:" notes-app/data/uploads notes-app/data/cache notes-app/logs
    check: {files: [.]}
    hints:
      - "`mkdir` makes folders, and takes several names at once."
      - It refuses to make a folder whose parent is missing, unless you give it one option.
      - Use `mkdir -p`, followed by the three paths.
    solution: mkdir -p notes-app/data/{uploads,cache} notes-app/logs
    steps:
      - code: mkdir -p
        says: Makes any missing parents on the way.
      - code: notes-app/data/{uploads,cache}
        says: The shell turns the braces into two paths. Typing both in full works as well.
    alternative: mkdir notes-app; cd notes-app; mkdir data logs data/uploads data/cache
    wrong:
      - answer: mkdir notes-app/data/uploads notes-app/data/cache notes-app/logs
        why: Without -p, each fails because its parent is missing.
      - answer: mkdir -p notes-app/data/{uploads, cache} notes-app/logs
        why: A space inside the braces stops the expansion, and makes oddly named folders.
    commands: [mkdir]

  - title: A tunnel to the database
    task: |
      The database on `server.example.com` listens on port 5432, but only for connections from that machine itself. You can log in there as `alice`.

      Write one `ssh` command that forwards port 6543 on your own machine to `localhost:5432` as the server sees it. It must run no remote command, and stay in the foreground. Add no other options.
    hints:
      - "You need a local forward: a port here that leads to a port there."
      - "`-L` takes three things joined by colons: your port, the host to reach, and its port."
      - Add `-N`, so that no shell is started, and end with `USER@HOST`.
    solution: ssh -N -L 6543:localhost:5432 alice@server.example.com
    steps:
      - code: -N
        says: Runs nothing on the server. The connection only carries the tunnel.
      - code: -L 6543:localhost:5432
        says: Listens on 6543 here. The server passes each connection on to its own port 5432.
    alternative: ssh -l alice -N -L 6543:127.0.0.1:5432 server.example.com
    accepted:
      - ssh -N -L 6543:127.0.0.1:5432 alice@server.example.com
      - ssh -l alice -N -L 6543:localhost:5432 server.example.com
      - ssh -N -L localhost:6543:localhost:5432 alice@server.example.com
      - ssh -N -L 127.0.0.1:6543:localhost:5432 alice@server.example.com
      - ssh -N -L 127.0.0.1:6543:127.0.0.1:5432 alice@server.example.com
      - ssh alice@server.example.com -N -L 6543:localhost:5432
    wrong:
      - answer: ssh -N -R 6543:localhost:5432 alice@server.example.com
        why: -R opens the port on the server, and leads back to your machine.
      - answer: ssh -N -L 5432:localhost:6543 alice@server.example.com
        why: Your own port comes first, and the server's last.
    commands: [ssh]

  - title: A home for each newcomer
    task: |
      `people.txt` lists account names, one a line. Each needs a folder in `homes`, and some have one already. You may use `sudo`.

      For each listed account with no folder, make `homes/NAME` as a copy of `skeleton`, hidden files included. The new folder and all in it must belong to that user and to the group of the same name. Give the folder itself mode 750, and keep the modes of what is inside. Do not touch existing folders.
    setup: |
      put skeleton/.profile 'export EDITOR=nano'; put skeleton/welcome.txt 'Welcome aboard.'
      old=$(by bob alice www-data); put homes/$old/welcome.txt 'My own notes now.'; sudo chown -R $old:$old homes/$old
      put people.txt alice bob www-data
    check: {files: [homes], modes: true}
    hints:
      - Loop over the names, and skip any whose folder exists. `continue` jumps to the next name.
      - "`cp -r skeleton homes/NAME` makes the folder and copies the hidden file too, which a star would not."
      - Run `chmod 750` while the folder is still yours, and `sudo chown -R "$name:$name"` last.
    solution: |
      for name in $(cat people.txt); do
        [ -e "homes/$name" ] && continue
        cp -r skeleton "homes/$name"
        chmod 750 "homes/$name"
        sudo chown -R "$name:$name" "homes/$name"
      done
    steps:
      - code: '[ -e "homes/$name" ] && continue'
        says: Skips an account that has a folder.
      - code: cp -r skeleton "homes/$name"
        says: The destination does not exist, so it becomes the copy.
      - code: chmod 750 "homes/$name"
        says: Changes the folder only, since there is no -R.
      - code: sudo chown -R "$name:$name" "homes/$name"
        says: Hands it all over, which only root may do.
    alternative: while read -r n; do mkdir -m 750 "homes/$n" 2>/dev/null && cp skeleton/.profile skeleton/* "homes/$n" && sudo chown -R "$n:" "homes/$n"; done < people.txt
    wrong:
      - answer: for n in $(cat people.txt); do mkdir -m 750 homes/$n && cp skeleton/* homes/$n && sudo chown -R $n:$n homes/$n; done
        why: The star leaves .profile behind.
      - answer: for n in $(cat people.txt); do sudo cp -rT skeleton homes/$n; sudo chmod 750 homes/$n; sudo chown -R $n:$n homes/$n; done
        why: The existing home is overwritten with the skeleton.
    commands: [for, cp, chmod, chown, sudo]
