/** Fewer could be devices that have each lost a reply. */
const enough = 3;
/** More probes than the longest scan sends. */
const tooMany = 512;

interface Answers {
  endpointFor: Map<string, string>;
  endpoints: Set<string>;
}

/**
 * Spots firmware that makes up a new endpoint for every reply, which would
 * look like a crowd on one IP. An endpoint that answers two probes, or a probe
 * that two endpoints answer, shows that a sender's endpoints are real.
 */
export class EndpointWatch {
  private readonly senders = new Map<string, Answers | 'real'>();

  /** True if this answer changes the verdict on the sender. */
  note(sender: string, probeId: string, endpoint: string) {
    const answers = this.senders.get(sender) ?? {
      endpointFor: new Map<string, string>(),
      endpoints: new Set<string>(),
    };
    if (answers === 'real' || answers.endpointFor.get(probeId) === endpoint) {
      return false;
    }
    const before = this.makesThemUp(sender);
    const {endpointFor, endpoints} = answers;
    const isReal =
      endpointFor.has(probeId) ||
      endpoints.has(endpoint) ||
      endpoints.size >= tooMany;
    endpointFor.set(probeId, endpoint);
    endpoints.add(endpoint);
    this.senders.set(sender, isReal ? 'real' : answers);
    return before !== this.makesThemUp(sender);
  }

  makesThemUp(sender: string) {
    const answers = this.senders.get(sender) ?? 'real';
    return answers !== 'real' && answers.endpoints.size >= enough;
  }
}
