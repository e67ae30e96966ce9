export interface TranscriptionRequest {
  /** Never sent to a model server. */
  userId: string;
  audio: File;
}

export interface Transcriber {
  /** Returns an empty string for audio without speech. Rejects with `ModelServerError`. */
  transcribe(request: TranscriptionRequest): Promise<string>;
}
