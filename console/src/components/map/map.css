.leaflet-container .leaflet-control-scale-line {
  @apply border-muted bg-transparent text-primary [text-shadow:none];
}
