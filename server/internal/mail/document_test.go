package mail_test

import (
	"strings"
	"testing"
	"time"

	"fielddispatch/internal/api"
	"fielddispatch/internal/mail"
)

func buildInvoice() api.Document {
	return api.Document{
		Kind: api.DocumentKindInvoice, Number: new("I-7K2-0012"), Currency: "USD",
		IssuedAt:     new(time.Date(2027, time.January, 13, 2, 0, 0, 0, time.UTC)),
		PaymentState: new(api.PaymentStateUnpaid),
		Issuer:       &api.DocumentIssuer{Name: "Canyon Plumbing", TaxID: "95-0000000", PaymentTerms: "Due in 14 days"},
		Customer:     &api.DocumentCustomer{Name: "Harbor Dental", Address: "418 N Bedford Dr", Town: new("Beverly Hills")},
		LineItems:    []api.LineItem{{Description: "Labor", Quantity: "2", UnitPriceCents: 4500, TaxRatePct: "10"}},
		Subtotal:     9000, Tax: 900, Total: 9900,
	}
}

func composeDocument(t *testing.T, document api.Document) mail.Message {
	t.Helper()
	message, err := mail.ComposeDocument(document, time.FixedZone("PST", -8*60*60))
	if err != nil {
		t.Fatal(err)
	}
	return message
}

func TestComposeDocumentPutsTheContentInBothBodies(t *testing.T) {
	t.Parallel()

	message := composeDocument(t, buildInvoice())

	for _, expected := range []string{
		"Invoice I-7K2-0012", "January 12, 2027", "Tax ID 95-0000000", "418 N Bedford Dr, Beverly Hills",
		"2 × 45.00 USD, 10% tax", "99.00 USD", "Due in 14 days",
	} {
		if !strings.Contains(message.Text, expected) || !strings.Contains(message.HTML, expected) {
			t.Errorf("a body lacks %q:\n%s\n%s", expected, message.Text, message.HTML)
		}
	}
}

func TestComposeDocumentEscapesCustomerTextInHTMLOnly(t *testing.T) {
	t.Parallel()
	invoice := buildInvoice()
	invoice.Customer.Name = "Smith & <b>Sons</b>"

	message := composeDocument(t, invoice)

	if !strings.Contains(message.HTML, "Smith &amp; &lt;b&gt;Sons&lt;/b&gt;") {
		t.Errorf("HTML lacks the escaped name:\n%s", message.HTML)
	}
	if !strings.Contains(message.Text, invoice.Customer.Name) {
		t.Errorf("text lacks the unescaped name:\n%s", message.Text)
	}
}

func TestComposeDocumentMarksAVoidInvoice(t *testing.T) {
	t.Parallel()
	invoice := buildInvoice()
	invoice.PaymentState = new(api.PaymentStateVoid)

	if message := composeDocument(t, invoice); !strings.Contains(message.Text, "Invoice I-7K2-0012 (void)") {
		t.Errorf("text lacks the void mark:\n%s", message.Text)
	}
}
