// zod/mini compiles no code at run time and loads faster than the full API, which matters on a
// cold start.
import * as z from 'zod/mini';

export {z};
