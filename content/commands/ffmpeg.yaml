name: ffmpeg
category: development-git
level: Intermediate
tier: 2
summary: Convert, cut and resize video and audio
keywords: [video converter, extract audio, mp4, mp3, compress video, trim clip, gif, transcode,
  video conversion, save frames as images, combine images into a video, change codec or bitrate, remux,
  scale a video]
syntax: ffmpeg [OPTION]... -i INPUT [OPTION]... OUTPUT
description: >-
  Reads almost any media format and writes almost any other, choosing from the output's extension.
  Options apply to the file named next, so their order matters.
package: ffmpeg
flags:
  - flag: -i
    value: FILE
    meaning: Read this input
  - flag: -c, -codec
    value: CODEC
    meaning: Choose the encoder, or copy to keep the streams as they are
  - flag: -ss
    value: POSITION
    meaning: Start from this time
  - flag: -t
    value: DURATION
    meaning: Keep this much
  - flag: -vf
    value: FILTERS
    meaning: Process the picture, as in scale=1280:-2
  - flag: -vn
    meaning: Drop the video
  - flag: -an
    meaning: Drop the sound
  - flag: -y
    meaning: Overwrite the output without asking
examples:
  - code: ffmpeg -i clip.mov clip.mp4
    explain: Convert clip.mov to clip.mp4
  - code: ffmpeg -i clip.mp4 -vn sound.mp3
    explain: Save the audio of clip.mp4 as sound.mp3, dropping the video
    also:
      - ffmpeg -i clip.mp4 sound.mp3
  - code: ffmpeg -ss 30 -i clip.mp4 -t 10 cut.mp4
    explain: Cut 10 seconds from clip.mp4, starting at second 30, into cut.mp4
  - code: ffmpeg -i clip.mp4 -vf scale=1280:-2 small.mp4
    explain: Resize clip.mp4 with the filter scale=1280:-2 into small.mp4
tips:
  - With -c copy a job takes seconds and loses no quality, but a cut can begin cleanly only at a
    keyframe.
related: [ffprobe, file]
