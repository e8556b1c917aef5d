package domain

// DocumentPush is the document state of a Push.
type DocumentPush struct{}
