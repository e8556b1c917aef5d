package domain

// PhotoPush is the photo state of a Push.
type PhotoPush struct{}
