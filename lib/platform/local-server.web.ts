/** A web page cannot listen on a port. */
export const localServer = null;
