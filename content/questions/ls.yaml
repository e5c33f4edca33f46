- id: one-a-line
  type: prints
  code: |-
    mkdir d; touch d/{a,b,.c}
    ls -a d | wc -l
  answer: '5'
  wrong: ['3', '2', '1']
  explanation: Into a pipe ls prints one name a line, and -a adds . and .. as well as the hidden file.
- id: total-line
  type: prints
  code: |-
    mkdir d; touch d/{a,b}
    ls -l d | wc -l
  answer: '3'
  wrong: ['2', '4', '5']
  explanation: A directory's long listing begins with a "total" line.
- id: directory-itself
  type: mistake
  goal: show the permissions of the directory docs itself
  code: ls -l docs
  answer: It needs -d
  wrong: [It needs -p, It needs -R, It needs -i]
  explanation: Given a directory ls lists what is inside, and -d makes it describe the directory.
- id: newest-last
  type: mistake
  goal: list files by time with the newest at the bottom
  code: ls -ltR
  answer: Reversing takes a small r
  wrong:
    - Sorting by time takes a capital T
    - -t has to come before -l
    - -l cancels any sorting
  explanation: -R descends into subdirectories, and -r is the one that reverses the order.
- type: task
  explain: List the names in logs by age, with the oldest first
  code: ls -tr logs
  also: [ls -1tr logs, ls -ltr logs]
- type: task
  explain: Show photos in the long layout with readable sizes, largest first
  code: ls -lhS photos
- type: task
  explain: Show logs in the long layout, with the newest file at the bottom
  code: ls -ltr logs
- type: task
  explain: Show project in the long layout with hidden files, but without the . and .. entries
  code: ls -lA project
- type: task
  explain: List the names in photos from the smallest file to the largest
  code: ls -Sr photos
  also: [ls -1Sr photos, ls -lSr photos]
- type: task
  explain: Show notes.txt in the long layout along with its inode number
  code: ls -li notes.txt
- type: task
  explain: List the names in project and all its subdirectories, hidden ones included
  code: ls -Ra project
  also: [ls -RA project]
- type: task
  explain: Print just the name of the newest file in logs
  code: ls -t logs | head -n 1
  also: [ls -1t logs | head -n 1]
- type: task
  explain: Count the entries in the current directory, hidden ones included but not . and ..
  code: ls -A | wc -l
  also: [ls -1A | wc -l]
- type: task
  explain: Print just the names of the 2 largest files in photos, largest first
  code: ls -S photos | head -n 2
- type: task
  explain: Show logs in the long layout with readable sizes, oldest first
  code: ls -lhtr logs
