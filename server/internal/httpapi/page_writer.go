package httpapi

import (
	"bufio"
	"cmp"
	"net/http"

	"github.com/goccy/go-json"
	"golang.org/x/sync/errgroup"

	"fielddispatch/internal/api"
	"fielddispatch/internal/store"
)

// pageWriter writes a SyncPage. It encodes and compresses the first jobs while the store reads the later ones.
type pageWriter struct {
	response http.ResponseWriter
	// body and chunks are nil until the first jobs arrive. body keeps a write error until its Flush.
	body   *bufio.Writer
	chunks chan []api.Job
	group  errgroup.Group
}

type pageReader func(sendJobs func(jobs []api.Job)) (api.SyncPage, error)

// pageWithoutJobs omits the property jobs, because its own field hides that of SyncPage.
type pageWithoutJobs struct {
	api.SyncPage
	Jobs []api.Job `json:"jobs,omitempty"`
}

// hasStarted reports whether it is too late to reply with an error status.
func (p *pageWriter) hasStarted() bool {
	return p.chunks != nil
}

// write writes the page that readPage returns, with the jobs that readPage passes to sendJobs.
func (p *pageWriter) write(readPage pageReader) error {
	page, err := p.streamJobs(readPage)
	if err != nil {
		return err
	}
	if !p.hasStarted() {
		return api.PullChanges200JSONResponse(page).VisitPullChangesResponse(p.response)
	}
	return p.writeOtherProperties(page)
}

// streamJobs waits for its goroutine even after a panic, because the response is not valid once the handler returns.
func (p *pageWriter) streamJobs(readPage pageReader) (page api.SyncPage, err error) {
	defer func() {
		if p.hasStarted() {
			close(p.chunks)
			err = cmp.Or(err, p.group.Wait())
		}
	}()
	return readPage(p.sendJobs)
}

// sendJobs never blocks, however slowly the client reads.
func (p *pageWriter) sendJobs(jobs []api.Job) {
	if !p.hasStarted() {
		p.response.Header().Set("Content-Type", "application/json")
		p.body, p.chunks = bufio.NewWriter(p.response), make(chan []api.Job, store.MaxPullChunkCount)
		p.group.Go(p.writeJobs)
	}
	p.chunks <- jobs
}

func (p *pageWriter) writeJobs() (err error) {
	// recoverPanic does not cover this goroutine.
	defer func() {
		if value := recover(); value != nil {
			err = describePanic(value)
		}
	}()
	encoder := json.NewEncoder(p.body)
	prefix := `{"jobs":[`
	for jobs := range p.chunks {
		for index := range jobs {
			_, _ = p.body.WriteString(prefix)
			if err := encoder.Encode(&jobs[index]); err != nil {
				return err
			}
			prefix = ","
		}
	}
	return nil
}

// writeOtherProperties includes the cursor, so an interrupted reply never holds one.
func (p *pageWriter) writeOtherProperties(page api.SyncPage) error {
	object, err := json.Marshal(pageWithoutJobs{SyncPage: page})
	if err != nil {
		return err
	}
	_, _ = p.body.WriteString("],")
	_, _ = p.body.Write(object[len("{"):])
	return p.body.Flush()
}
