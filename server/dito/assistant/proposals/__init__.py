"""Price an instruction with its action's preview, and word the Proposal."""
