theme: Follow the link
blurb: A symbolic link is a signpost to another path. Put one up, clear the dead ones, and turn the rest.
scenarios:
  - title: A short cut to the handbook
    task: |
      You open the handbook ten times a day, and it lives at `shared/company/policies/handbook.txt`. A copy would soon be out of date.

      Make a symbolic link called `handbook` in your home folder that leads to that file.
    setup: |
      put shared/company/policies/handbook.txt "Staff handbook, edition $(by 4 5 6)" 'Lock your screen when you leave your desk.'
      stub shared/company/policies/expenses.txt
    check:
      free: [handbook]
      inspect:
        run: test -L handbook && readlink -e handbook
        shows: where the link leads
    hints:
      - "`ln` makes links. Without an option it makes a hard link, which is not the kind that you want."
      - The option for a symbolic link is `-s`.
      - "The order is the same as for `cp`: first the file that exists, then the new name."
    solution: ln -s shared/company/policies/handbook.txt handbook
    steps:
      - code: ln -s
        says: Makes a symbolic link, a small file that holds a path.
      - code: shared/company/policies/handbook.txt handbook
        says: The target comes first and the link's name second.
    alternative: cp -s "$PWD/shared/company/policies/handbook.txt" handbook
    wrong:
      - answer: ln -s handbook shared/company/policies/handbook.txt
        why: The two names are the wrong way round.
      - answer: cp shared/company/policies/handbook.txt handbook
        why: A copy will not follow later changes.
    commands: [ln, readlink]

  - title: Signposts to nowhere
    task: |
      Sites are switched on by linking them into `enabled`. Several have been deleted over the years, and the web server now trips over their links.

      Delete every symbolic link under `enabled`, at any depth, whose target does not exist. Keep the links that work, and all ordinary files and folders.
    setup: |
      mkdir -p enabled/staging; stub enabled/README available/snippets/tls.conf
      for s in blog shop wiki; do stub available/$s.conf; ln -s ../available/$s.conf enabled/$s.conf; done
      for s in beta demo; do stub available/$s.conf; ln -s ../../available/$s.conf enabled/staging/$s.conf; done
      ln -s ../available/snippets enabled/snippets
      rm available/$(by blog shop wiki).conf available/$(by demo beta beta).conf
    check: {files: [enabled]}
    hints:
      - A broken link is still a link, so `-type l` finds the good and the bad alike.
      - "`test -e` follows a link, and fails if nothing is at the other end. `find` has a test of its own that looks through links too."
      - "`-xtype l` is true only of a link that leads to no real file. List those, then add `-delete`."
    solution: find enabled -xtype l -delete
    steps:
      - code: -xtype l
        says: Follows each link before testing its type. Only a broken one is still a link.
      - code: -delete
        says: Removes the link itself.
    alternative: find enabled -type l | while read -r link; do [ -e "$link" ] || rm "$link"; done
    wrong:
      - answer: find enabled -type l -delete
        why: The working links go too.
      - answer: for l in enabled/*; do [ -e "$l" ] || rm "$l"; done
        why: It never looks inside staging.
    commands: [find, test, rm]

  - title: The music has moved
    task: |
      The `playlist` folder holds symbolic links to songs. The collection has moved from `/srv/old-disk` to `/srv/media`, with the same folders inside, and the links were left behind.

      Make each link in `playlist` whose target starts with `/srv/old-disk/` point to the same path under `/srv/media/` instead, as an absolute path. The links keep their names. Leave other links alone.
    setup: |
      claim /srv/media; mkdir playlist; n=0
      for song in "jazz/$(by 'blue hour' 'late train' 'slow rain').ogg" folk/$(by harvest ferry lantern).ogg $(by piano choir brass)/morning.ogg; do
        n=$((n + 1)); stub "/srv/media/$song"; ln -s "/srv/old-disk/$song" playlist/track-$n
      done
      stub recordings/rehearsal.ogg; ln -s ../recordings/rehearsal.ogg playlist/track-$(by 4 0 7)
    check: {files: [playlist]}
    hints:
      - A link cannot be edited. Read where it points, and make a new one in its place.
      - "`readlink` prints a link's target, and `ln -sf` replaces a link that exists."
      - Loop over the links. `${target/old-disk/media}` swaps that part of the target, and leaves a target without it unchanged.
    solution: |
      for link in playlist/*; do
        target=$(readlink "$link")
        ln -sfn "${target/old-disk/media}" "$link"
      done
    steps:
      - code: target=$(readlink "$link")
        says: Reads the path stored in the link, even though it leads nowhere.
      - code: ${target/old-disk/media}
        says: Swaps the old folder for the new. Other targets come through unchanged.
      - code: ln -sfn
        says: Replaces the link with a new one.
    alternative: find playlist -lname '/srv/old-disk/*' | while read -r l; do t=$(readlink "$l" | cut -d/ -f4-); rm "$l"; ln -s "/srv/media/$t" "$l"; done
    wrong:
      - answer: sed -i 's/old-disk/media/' playlist/*
        why: sed edits what a file holds, not where a link points.
      - answer: for l in playlist/*; do t=$(readlink "$l"); ln -s "${t/old-disk/media}" "$l"; done
        why: Without -f, ln refuses to replace a link.
    commands: [ln, readlink, for]
