package domain

import (
	"reflect"

	"fielddispatch/internal/api"
)

// MaxJobDurationMin is one week.
const MaxJobDurationMin = 7 * 24 * 60

// ValidateJobDetails checks the details of a job, whoever creates or edits it.
func ValidateJobDetails(details api.JobDetails) error {
	var validator Validator
	validator.CheckRequiredText("customerName", details.CustomerName, MaxShortTextLength)
	validator.CheckOptionalText("contactPhone", details.ContactPhone, MaxShortTextLength)
	validator.CheckOptionalText("contactEmail", details.ContactEmail, MaxShortTextLength)
	validator.CheckRequiredText("address", details.Address, MaxShortTextLength)
	validator.CheckOptionalText("town", details.Town, MaxShortTextLength)
	validator.CheckOptionalText("postcode", details.Postcode, MaxShortTextLength)
	validator.CheckCoordinates(details.Lat, details.Lng)
	validator.CheckOptionalText("description", details.Description, MaxLongTextLength)
	validator.CheckTime("scheduledStart", details.ScheduledStart)
	isDurationValid := details.DurationMin >= 1 && details.DurationMin <= MaxJobDurationMin
	validator.Check(isDurationValid, "durationMin", "must be between 1 and %d", MaxJobDurationMin)
	return validator.Err()
}

// GetCreateDetails returns the details in a dispatcher's create request.
func GetCreateDetails(create api.JobCreate) api.JobDetails {
	return api.JobDetails{
		CustomerName:   create.CustomerName,
		ContactPhone:   create.ContactPhone,
		ContactEmail:   create.ContactEmail,
		Address:        create.Address,
		Town:           create.Town,
		Postcode:       create.Postcode,
		Lat:            create.Lat,
		Lng:            create.Lng,
		Description:    create.Description,
		ScheduledStart: create.ScheduledStart,
		DurationMin:    create.DurationMin,
	}
}

// GetDetails returns the job's editable properties.
func (j *JobState) GetDetails() api.JobDetails {
	return api.JobDetails{
		CustomerName:   j.CustomerName,
		ContactPhone:   j.ContactPhone,
		ContactEmail:   j.ContactEmail,
		Address:        j.Address,
		Town:           j.Town,
		Postcode:       j.Postcode,
		Lat:            j.Lat,
		Lng:            j.Lng,
		Description:    new(j.Description),
		ScheduledStart: j.ScheduledStart,
		DurationMin:    j.DurationMin,
	}
}

// SetDetails replaces the job's editable properties.
func (j *JobState) SetDetails(details api.JobDetails) {
	details = normalizeJobDetails(details)
	j.CustomerName, j.ContactPhone, j.ContactEmail = details.CustomerName, details.ContactPhone, details.ContactEmail
	j.Address, j.Town, j.Postcode = details.Address, details.Town, details.Postcode
	j.Lat, j.Lng = details.Lat, details.Lng
	j.Description = GetOrDefault(details.Description, "")
	j.ScheduledStart, j.DurationMin = details.ScheduledStart, details.DurationMin
	j.MarkChanged()
}

// HasDetails reports whether SetDetails(details) would change nothing.
func (j *JobState) HasDetails(details api.JobDetails) bool {
	return reflect.DeepEqual(normalizeJobDetails(j.GetDetails()), normalizeJobDetails(details))
}

// normalizeJobDetails gives equal values one representation: nil for empty text, and UTC for the time.
func normalizeJobDetails(details api.JobDetails) api.JobDetails {
	optionalTexts := []**string{
		&details.ContactPhone, &details.ContactEmail, &details.Town, &details.Postcode, &details.Description,
	}
	for _, text := range optionalTexts {
		if GetOrDefault(*text, "") == "" {
			*text = nil
		}
	}
	details.ScheduledStart = NormalizeTime(details.ScheduledStart)
	return details
}
