package api

import "time"

// The generator flattens allOf. These types embed their parts instead, so that code written for a part,
// such as the scan of a JobHeader, serves every schema that includes it. openapi.yaml names them in x-go-type.

type composedJob struct {
	JobHeader
	FieldValues []FieldValue     `json:"fieldValues"`
	Reports     []ProgressReport `json:"reports"`
	Photos      []Photo          `json:"photos"`
	Signatures  []Signature      `json:"signatures"`
	Documents   []Document       `json:"documents"`
}

type composedJobSummary struct {
	JobHeader
	JobDelivery
	RejectedChangeCount int `json:"rejectedChangeCount"`
}

type composedDispatchJob struct {
	Job
	JobDelivery
	RejectedChanges []RejectedChange `json:"rejectedChanges"`
}

type composedTeamMember struct {
	Worker
	LastSyncAt   *time.Time `json:"lastSyncAt"`
	PendingCount int        `json:"pendingCount"`
	FailedCount  int        `json:"failedCount"`
}
