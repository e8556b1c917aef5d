package jobcsv

import (
	"slices"
	"strings"

	"fielddispatch/internal/api"
)

var unassignedSpellings = []string{"", "-", "unassigned", "none", "nobody", "n/a", "tbd", "tbc"}

// workerIndex finds the accounts that can be assigned a job.
type workerIndex struct {
	byUsername map[string]*api.Worker
	byName     map[string][]*api.Worker
}

func newWorkerIndex(workers []api.Worker) workerIndex {
	index := workerIndex{byUsername: map[string]*api.Worker{}, byName: map[string][]*api.Worker{}}
	for _, worker := range workers {
		if worker.IsActive && worker.Role == api.RoleWorker {
			name := normalizeSpelling(worker.DisplayName)
			index.byUsername[normalizeSpelling(worker.Username)] = &worker
			index.byName[name] = append(index.byName[name], &worker)
		}
	}
	return index
}

// findWorkers returns the worker whose username is cell, or else every worker whose name is cell, which may be
// written "Last, First".
func (i workerIndex) findWorkers(cell string) []*api.Worker {
	text := normalizeSpelling(cell)
	if worker, isFound := i.byUsername[text]; isFound {
		return []*api.Worker{worker}
	}
	if workers, isFound := i.byName[text]; isFound {
		return workers
	}
	lastName, firstName, _ := strings.Cut(text, ",")
	return i.byName[normalizeSpelling(firstName+" "+lastName)]
}

func (p *rowParser) parseAssignee() *api.Worker {
	cell := p.getCell(PropertyAssignee)
	switch workers := p.workers.findWorkers(cell); {
	case len(workers) == 1:
		return workers[0]
	case len(workers) > 1:
		p.addError(PropertyAssignee, "Several workers are called %s. Write the username instead.", quoteCell(cell))
	case !slices.Contains(unassignedSpellings, normalizeSpelling(cell)):
		p.addError(PropertyAssignee, "No active worker has the name or username %s. Correct it, or leave it empty.",
			quoteCell(cell))
	}
	return nil
}
