package httpapi_test

import (
	"fmt"
	"maps"
	"net/http"

	"github.com/google/uuid"

	"fielddispatch/internal/api"
	"fielddispatch/internal/testsupport"
)

// phoneDocument builds the outbox entries of one document, as a phone does.
type phoneDocument struct {
	id      uuid.UUID
	payload testsupport.Object
}

func buildLines(quantity string) []testsupport.Object {
	return []testsupport.Object{
		{"id": uuid.New(), "description": "Labor", "quantity": quantity, "unitPriceCents": 4500, "taxRatePct": "10"},
	}
}

// buildInvoice returns an invoice of 99.00 USD.
func buildInvoice(jobID uuid.UUID) phoneDocument {
	payload := testsupport.Object{"jobId": jobID, "kind": "invoice", "currency": "USD", "lineItems": buildLines("2")}
	return phoneDocument{id: uuid.New(), payload: payload}
}

func buildQuote(jobID uuid.UUID) phoneDocument {
	return buildInvoice(jobID).with("kind", "quote")
}

func (d phoneDocument) with(property string, value any) phoneDocument {
	d.payload = maps.Clone(d.payload)
	d.payload[property] = value
	return d
}

func (d phoneDocument) buildEntry(op api.OutboxOperation) testsupport.Object {
	return testsupport.BuildEntry(api.OutboxEntityDocument, op, d.id, d.payload)
}

func (d phoneDocument) createDraft() testsupport.Object {
	return d.with("state", "draft").buildEntry(api.OutboxOperationCreate)
}

func (d phoneDocument) updateDraft() testsupport.Object {
	return d.with("state", "draft").buildEntry(api.OutboxOperationUpdate)
}

func (d phoneDocument) deleteDraft() testsupport.Object {
	return testsupport.BuildEntry(api.OutboxEntityDocument, api.OutboxOperationDelete, d.id, testsupport.Object{"jobId": d.payload["jobId"]})
}

func (d phoneDocument) issueNew(number string) testsupport.Object {
	return d.with("state", "issued").with("number", number).buildEntry(api.OutboxOperationCreate)
}

func (d phoneDocument) issueDraft(number string) testsupport.Object {
	return d.with("state", "issued").with("number", number).buildEntry(api.OutboxOperationUpdate)
}

func (d phoneDocument) getPath() string {
	return "/dispatch/documents/" + d.id.String()
}

func (f fixture) formatNumber(prefix string, sequence int) string {
	return fmt.Sprintf("%s-%s-%04d", prefix, f.worker.ShortID, sequence)
}

func (f fixture) getDocument(document phoneDocument) api.Document {
	return testsupport.Decode[api.Document](f.dispatcher.Get(document.getPath()), http.StatusOK)
}
