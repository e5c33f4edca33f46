# What people know from other systems, and the commands here that do its job, the closest first.
# Search offers them when a query is one of these names, with or without its arguments, or holds one that is no other word.
Windows:
  attrib: chmod, chattr
  batch file, bat file: bash
  bitlocker: cryptsetup
  certutil -hashfile: sha256sum
  chkdsk: fsck, badblocks
  choco, chocolatey, scoop, winget, add or remove programs: apt, dnf
  cls: clear
  cmd, cmd.exe, command prompt, powershell, wsl: bash
  ctrl alt del, ctrl alt delete, ctrl+alt+del, task manager, taskmgr: top, htop, kill
  defender, windows defender: clamscan
  defrag: fstrim, e2fsck
  del, remove-item: rm
  device manager, devmgmt: lshw, lspci, lsusb
  dir, get-childitem: ls
  disk cleanup, treesize, windirstat: ncdu, du
  disk management, diskpart: fdisk, parted, lsblk
  control panel: systemctl, timedatectl, nmcli
  doskey: alias, history
  driverquery: lsmod, lspci
  dxdiag, msinfo32, systeminfo, wmic: lshw, hostnamectl, lscpu
  event viewer, eventvwr, get-eventlog: journalctl, dmesg
  explorer, file explorer: mc, xdg-open
  filezilla, winscp: sftp, scp
  findstr, select-string: grep
  get-content: cat
  get-help: man
  get-process, tasklist: ps, top
  windows services, get-service, net start, net stop, services.msc: systemctl
  getmac: ip
  icacls, cacls: chmod, setfacl
  invoke-webrequest, invoke-restmethod: curl, wget
  ipconfig, netsh: ip, nmcli, ifconfig
  ipconfig /flushdns: resolvectl
  ipconfig /renew: dhclient, nmcli
  logoff: logout
  md: mkdir
  mklink: ln
  msconfig: systemctl
  msiexec: dpkg, rpm
  net use, map network drive: mount, smbclient
  net user: useradd, passwd
  notepad, notepad++: nano, vim
  pathping: mtr
  perfmon, resource monitor: top, vmstat, iostat
  putty: ssh
  puttygen: ssh-keygen
  rd: rmdir
  regedit: sysctl
  ren: mv, rename
  robocopy, xcopy: rsync, cp
  rufus: dd
  run as administrator, runas: sudo, su
  schtasks, task scheduler: crontab, at
  setx: export
  sfc: debsums
  stop-process, taskkill: kill, pkill
  system restore: timeshift
  takeown: chown
  test-netconnection: nc, ping
  tracert: traceroute
  ver, winver: uname, lsb_release
  windows firewall: ufw
  windows update: apt, dnf
  winmerge: diff
  winrar, winzip: 7z, unzip, unrar
macOS:
  activity monitor: top, htop
  disk utility, diskutil: lsblk, fdisk, mkfs
  dscl: useradd, usermod
  dtruss: strace
  filevault: cryptsetup
  finder: mc, xdg-open
  force quit: kill, pkill
  hdiutil: mount, losetup
  kextstat: lsmod
  launchctl, launchd: systemctl
  macports, softwareupdate: apt, dnf
  mdfind, spotlight: locate, find
  networksetup, scutil: nmcli, resolvectl
  open .: xdg-open
  otool: ldd, objdump
  sw_vers: lsb_release, uname
  system_profiler: lshw, lscpu
  textedit: nano
  time machine: timeshift, restic, rsync
  vm_stat: free, vmstat
