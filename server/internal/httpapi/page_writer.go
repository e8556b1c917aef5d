package httpapi

import (
	"bufio"
	"net/http"

	"github.com/goccy/go-json"
	"golang.org/x/sync/errgroup"

	"fielddispatch/internal/api"
	"fielddispatch/internal/store"
)

// pageWriter writes a SyncPage. It encodes and compresses the first jobs while the store reads the later ones.
// Call sendJobs any number of times, then waitForJobs, then finish.
type pageWriter struct {
	response http.ResponseWriter
	// body and chunks are nil until the first jobs arrive. body keeps a write error until its Flush.
	body   *bufio.Writer
	chunks chan []api.Job
	group  errgroup.Group
}

// pageWithoutJobs omits the property jobs, because its own field hides that of SyncPage.
type pageWithoutJobs struct {
	api.SyncPage
	Jobs []api.Job `json:"jobs,omitempty"`
}

// hasStarted reports whether it is too late to reply with an error status.
func (p *pageWriter) hasStarted() bool {
	return p.chunks != nil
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

func (p *pageWriter) writeJobs() error {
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

func (p *pageWriter) waitForJobs() error {
	if p.hasStarted() {
		close(p.chunks)
	}
	return p.group.Wait()
}

// finish writes the other properties of page. The cursor is among them, so an interrupted reply never holds one.
func (p *pageWriter) finish(page api.SyncPage) error {
	if !p.hasStarted() {
		return api.PullChanges200JSONResponse(page).VisitPullChangesResponse(p.response)
	}
	object, err := json.Marshal(pageWithoutJobs{SyncPage: page})
	if err != nil {
		return err
	}
	_, _ = p.body.WriteString("],")
	_, _ = p.body.Write(object[len("{"):])
	return p.body.Flush()
}
