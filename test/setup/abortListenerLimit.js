// One AbortSignal can cover a request to each device of a zone. Node takes more than ten listeners
// for a leak, and prints a warning; React Native has no such limit.
require('node:events').setMaxListeners(5000);
