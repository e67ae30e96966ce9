#!/bin/sh
# Regenerates the radio sounds in this directory. Needs ffmpeg.
set -eu
cd "$(dirname "$0")"

RADIO_BAND='highpass=300,lowpass=3000'

synthesize_sound() {
  ffmpeg -v error -y -filter_complex "$2" -ar 8000 -ac 1 -bitexact "$1"
}

# A 1.2 kHz talk tone, then a short burst of static.
synthesize_sound squelch-open.wav "
  sine=f=1200:r=8000:d=0.09,volume=2,afade=in:d=0.005,afade=out:st=0.08:d=0.01[tone];
  anoisesrc=r=8000:d=0.12:a=0.2:seed=1,$RADIO_BAND,afade=out:st=0.04:d=0.08[static];
  [tone][static]concat=v=0:a=1"

# The static that a receiver passes between the end of the carrier and the closing of its squelch.
synthesize_sound squelch-close.wav "
  anoisesrc=r=8000:d=0.2:a=0.3:seed=2,$RADIO_BAND,afade=in:d=0.005,afade=out:st=0.17:d=0.03"

# Hiss over an engine's drone. Each frequency has whole cycles in 3 s, so the loop has no click.
synthesize_sound radio-noise.wav "
  anoisesrc=r=8000:d=3:c=pink:a=0.25:seed=3,$RADIO_BAND[hiss];
  aevalsrc='0.02*(sin(2*PI*310*t)+0.6*sin(2*PI*465*t))*(1+0.6*sin(2*PI*13*t))':s=8000:d=3[engine];
  [hiss][engine]amix=normalize=0"
