#!/bin/sh
# Draws the app's icons from assets/mark.svg. Needs rsvg-convert (librsvg).
set -e
cd "$(dirname "$0")/../assets"
blue='#0060D0'
rsvg-convert -b "$blue" -w 1024 mark.svg -o icon.png
rsvg-convert -b "$blue" -w 96 mark.svg -o favicon.png
rsvg-convert -b "$blue" -w 180 mark.svg -o ../public/touch-icon.png
# Android may crop all but the middle two thirds.
rsvg-convert -w 720 --page-width 1024 --page-height 1024 --left 152 --top 152 mark.svg -o mark.png
