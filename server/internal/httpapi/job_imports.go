package httpapi

import (
	"context"
	"io"
	"time"

	"golang.org/x/sync/semaphore"

	"fielddispatch/internal/api"
	"fielddispatch/internal/domain"
	"fielddispatch/internal/jobcsv"
)

const (
	maxPreviewRowCount = 100
	// maxParsedImportBytes admits one file of the maximum size, and small files beside it.
	maxParsedImportBytes = 24 * mebibyte
)

// parsedImportBytes bounds the memory of concurrent imports: a file's jobs take over 20 times its size.
var parsedImportBytes = semaphore.NewWeighted(maxParsedImportBytes)

func (s *Server) ImportJobs(ctx context.Context, request api.ImportJobsRequestObject) (api.ImportJobsResponseObject, error) {
	content, err := io.ReadAll(request.Body)
	if err != nil {
		return nil, err
	}
	if err := parsedImportBytes.Acquire(ctx, int64(len(content))); err != nil {
		return nil, err
	}
	defer parsedImportBytes.Release(int64(len(content)))

	file, err := s.parseJobFile(ctx, content, request.Params)
	if err != nil {
		return nil, err
	}
	actor := getActor(ctx)
	isImported := !domain.GetOrDefault(request.Params.IsPreview, false) && file.ErrorCount == 0 && file.AmbiguousDate == nil

	var isDuplicate []bool
	if isImported {
		isDuplicate, err = s.store.ImportJobs(ctx, actor, file.Jobs)
	} else {
		isDuplicate, err = s.store.FindDuplicateJobs(ctx, actor.OrgID, file.Jobs)
	}
	if err != nil {
		return nil, err
	}
	return api.ImportJobs200JSONResponse(describeImport(file, isDuplicate, isImported)), nil
}

func (s *Server) parseJobFile(ctx context.Context, content []byte, params api.ImportJobsParams) (jobcsv.File, error) {
	organization, err := s.store.GetOrganization(ctx, getActor(ctx).OrgID)
	if err != nil {
		return jobcsv.File{}, err
	}
	location, err := time.LoadLocation(organization.TimeZone)
	if err != nil {
		return jobcsv.File{}, err
	}
	members, err := s.store.ListTeamMembers(ctx, organization.ID)
	if err != nil {
		return jobcsv.File{}, err
	}
	dateOrder := jobcsv.DateOrder(domain.GetOrDefault(params.DateOrder, ""))
	options := jobcsv.Options{Location: location, Country: organization.Country, DateOrder: dateOrder}
	for _, member := range members {
		options.Workers = append(options.Workers, member.Worker)
	}
	return jobcsv.Read(content, options)
}

func describeImport(file jobcsv.File, isDuplicate []bool, isImported bool) api.JobImport {
	result := api.JobImport{
		IsImported: isImported, AmbiguousDate: file.AmbiguousDate, Columns: file.Columns,
		Errors: file.Errors, ErrorCount: file.ErrorCount, Rows: []api.JobImportRow{},
	}
	for index, job := range file.Jobs {
		if isDuplicate[index] {
			result.DuplicateCount++
		} else {
			result.NewCount++
		}
		if index < maxPreviewRowCount {
			row := api.JobImportRow{Row: job.RowNumber, Job: job.Details, IsDuplicate: isDuplicate[index]}
			if job.Assignee != nil {
				row.AssigneeName = &job.Assignee.DisplayName
			}
			result.Rows = append(result.Rows, row)
		}
	}
	return result
}
