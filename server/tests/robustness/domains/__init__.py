"""For each domain: the records that its operations need, and who may use them."""
