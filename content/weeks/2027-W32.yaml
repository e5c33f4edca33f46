theme: Release day
blurb: Put the new version in place, switch over to it, and tidy up without touching what is live.
scenarios:
  - title: Publish the build
    task: |
      The new pages are ready in `build`, and the web server shows whatever is in `live`. Visitors' pictures are in `live` too, and must survive.

      Copy everything in `build`, folders included, into `live`, so that `build/index.html` replaces `live/index.html`. Keep `build` as it is, and delete nothing.
    setup: |
      put build/index.html "<h1>Version $(by 8 9 12)</h1>"; stub build/css/$(by summer autumn winter).css build/contact.html
      put live/index.html '<h1>Version 7</h1>'; stub live/css/spring.css live/pictures/cat.jpg
      age 20 live/index.html live/*/*
    check: {files: [live]}
    hints:
      - "`cp` skips folders, unless you ask it to go into them."
      - The option is `-r`. But copying `build` itself would make `live/build`.
      - Name what is inside the folder, with `build/*`, and put `live` last.
    solution: cp -r build/* live/
    steps:
      - code: cp -r
        says: Copies folders too, merging them with any of the same name.
      - code: build/* live/
        says: Copies each thing inside build, not the folder itself.
    alternative: tar -cf - -C build . | tar -xf - -C live
    wrong:
      - answer: cp -r build live
        why: That makes a new folder, live/build.
      - answer: cp build/* live/
        why: Without -r the css folder is skipped.
    commands: [cp]

  - title: Switch to the new version
    task: |
      Each folder in `releases` is named after its version, such as `1.9.2`. The symbolic link `current` in your home says which one is served.

      Make `current` a symbolic link to the release with the highest version number. Version 1.10 is higher than 1.9. Change nothing inside `releases`.
    setup: |
      for v in $(by '1.9.2 1.10.1 1.10.0 1.8.11' '2.3.9 2.3.12 2.2.20' '9.1.0 10.0.2 9.12.4'); do put releases/$v/VERSION $v; done
      ln -s releases/$(by 1.9.2 2.3.9 9.1.0) current
    check:
      files: [releases]
      free: [current]
      inspect:
        run: test -L current && readlink -e current
        shows: where current leads
    hints:
      - Ordinary sorting puts 1.10 before 1.9. `sort -V` understands version numbers.
      - "`ln -sf` replaces a link, but when that link leads to a folder, it makes the new link inside the folder."
      - Add `-n` to stop that. The target is `releases/` followed by the last line of the sorted listing.
    solution: ln -sfn "releases/$(ls releases | sort -V | tail -1)" current
    steps:
      - code: ls releases | sort -V | tail -1
        says: Finds the highest version.
      - code: ln -sfn
        says: Replaces the link itself. The n keeps ln from following it into the old release.
    alternative: rm current; ln -s releases/$(ls releases | sort -t. -k1,1nr -k2,2nr -k3,3nr | head -1) current
    wrong:
      - answer: ln -sfn "releases/$(ls releases | tail -1)" current
        why: In the order of text, 1.9.2 comes last.
      - answer: ln -sf "releases/$(ls releases | sort -V | tail -1)" current
        why: Without -n, a stray link appears inside the old release.
    commands: [ln, sort, tail]

  - title: Prune, but not the live one
    task: |
      Every deploy adds a folder to `deploys`, named by date so that later names sort later. After a rollback, the symbolic link `live` may lead to quite an old one.

      Delete every folder in `deploys` except the three with the latest names and the one that `live` leads to. If that is one of the three, only three remain.
    setup: |
      for d in $(by '0602 0615 0701 0709 0722 0803 0806' '0511 0530 0618 0704 0727' '0419 0503 0521 0610 0629 0808'); do stub deploys/2027$d/app.js; done
      ln -s deploys/2027$(by 0615 0704 0419) live
    check: {files: [deploys]}
    hints:
      - "First list the candidates: all but the last three names. Then take the live one out of that list."
      - "`head -n -3` prints all but the last three lines. `readlink live` shows the live path."
      - List with `ls -d deploys/*`, so that the paths have the same form as the link's. Filter with `grep -vxF`, and finish with `xargs rm -r`.
    solution: ls -d deploys/* | head -n -3 | grep -vxF "$(readlink live)" | xargs -r rm -r
    steps:
      - code: ls -d deploys/* | head -n -3
        says: Lists all but the three latest.
      - code: grep -vxF "$(readlink live)"
        says: Drops the line that is exactly the live path.
      - code: xargs -r rm -r
        says: Deletes the rest. The first -r runs nothing if the list is empty.
    alternative: for name in $(ls -r deploys | tail -n +4); do [ "deploys/$name" -ef live ] || rm -r "deploys/$name"; done
    wrong:
      - answer: ls -d deploys/* | head -n -3 | xargs rm -r
        why: The live deploy is old, so it goes, and the site with it.
      - answer: ls -d deploys/* | grep -vxF "$(readlink live)" | head -n -3 | xargs rm -r
        why: When the live one is among the latest three, this keeps four.
    commands: [ls, head, readlink, xargs]
