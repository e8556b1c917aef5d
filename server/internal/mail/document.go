package mail

import (
	"embed"
	"fmt"
	htmltemplate "html/template"
	"slices"
	"strings"
	texttemplate "text/template"
	"time"

	"fielddispatch/internal/api"
	"fielddispatch/internal/money"
)

//go:embed templates
var templateFiles embed.FS

var (
	documentHTML = htmltemplate.Must(htmltemplate.ParseFS(templateFiles, "templates/document.html.tmpl"))
	documentText = texttemplate.Must(texttemplate.ParseFS(templateFiles, "templates/document.txt.tmpl"))

	paymentLabels = map[api.PaymentState]string{api.PaymentStatePaid: "paid", api.PaymentStateVoid: "void"}
)

type documentView struct {
	Issuer          *api.DocumentIssuer
	Title           string
	PaymentLabel    string
	OriginalNumber  *string
	IssueDate       string
	CustomerLabel   string
	CustomerName    string
	CustomerAddress string
	Lines           []lineView
	Subtotal        string
	Tax             string
	Total           string
	PaymentTerms    string
}

type lineView struct {
	Description string
	Calculation string
	Amount      string
}

// ComposeDocument renders an issued document, dated in timeZone. The caller sets the message's ID and Recipient.
func ComposeDocument(document api.Document, timeZone *time.Location) (Message, error) {
	view := buildDocumentView(document, timeZone)
	var text, html strings.Builder
	if err := documentText.Execute(&text, view); err != nil {
		return Message{}, fmt.Errorf("render text of document %s: %w", document.ID, err)
	}
	if err := documentHTML.Execute(&html, view); err != nil {
		return Message{}, fmt.Errorf("render HTML of document %s: %w", document.ID, err)
	}
	return Message{
		SenderName: view.Issuer.Name,
		Subject:    view.Title + " from " + view.Issuer.Name,
		Text:       text.String(),
		HTML:       html.String(),
	}, nil
}

func buildDocumentView(document api.Document, timeZone *time.Location) documentView {
	view := documentView{
		Issuer:          document.Issuer,
		Title:           "Quote " + *document.Number,
		OriginalNumber:  document.OriginalNumber,
		IssueDate:       document.IssuedAt.In(timeZone).Format("January 2, 2006"),
		CustomerLabel:   "Prepared for",
		CustomerName:    document.Customer.Name,
		CustomerAddress: formatCustomerAddress(document.Customer),
		Subtotal:        money.FormatAmount(document.Subtotal, document.Currency),
		Tax:             money.FormatAmount(document.Tax, document.Currency),
		Total:           money.FormatAmount(document.Total, document.Currency),
	}
	if document.Kind == api.DocumentKindInvoice {
		view.Title = "Invoice " + *document.Number
		view.CustomerLabel = "Bill to"
		view.PaymentLabel = paymentLabels[*document.PaymentState]
		view.PaymentTerms = document.Issuer.PaymentTerms
	}
	for _, line := range document.LineItems {
		view.Lines = append(view.Lines, buildLineView(line, document.Currency))
	}
	return view
}

func buildLineView(line api.LineItem, currency string) lineView {
	tax := line.TaxRatePct + "% tax"
	if line.TaxRatePct == "0" {
		tax = "no tax"
	}
	amount, _ := money.CalculateLine(line)
	return lineView{
		Description: line.Description,
		Calculation: fmt.Sprintf("%s × %s, %s", line.Quantity, money.FormatAmount(line.UnitPriceCents, currency), tax),
		Amount:      money.FormatAmount(amount, currency),
	}
}

func formatCustomerAddress(customer *api.DocumentCustomer) string {
	var locality []string
	for _, part := range []*string{customer.Town, customer.Postcode} {
		if part != nil {
			locality = append(locality, *part)
		}
	}
	parts := []string{customer.Address, strings.Join(locality, " ")}
	return strings.Join(slices.DeleteFunc(parts, func(part string) bool { return part == "" }), ", ")
}
