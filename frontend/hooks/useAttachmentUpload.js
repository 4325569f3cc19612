import { useEffect, useRef, useState } from 'react';
import { ApiError } from '../services/client';
import { useApi } from './useApi';

/** Uploads a picked file and its poster. `progress` is from 0 to 1, or null while idle. */
export function useAttachmentUpload() {
  const api = useApi();
  const [progress, setProgress] = useState(null);
  const controllerRef = useRef(null);
  // Lets a retry skip a file that has already arrived.
  const urlsByUriRef = useRef({});

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function uploadOnce(file, options) {
    urlsByUriRef.current[file.uri] ??= (await api.media.upload(file, options)).url;
    return urlsByUriRef.current[file.uri];
  }

  /** Resolves to `{ mediaUrl, posterUrl }`. */
  async function start(file) {
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    const onUploadProgress = (event) => !signal.aborted && setProgress(event.progress ?? 0);
    setProgress(0);
    try {
      return {
        mediaUrl: await uploadOnce(file, { signal, onUploadProgress }),
        posterUrl: file.poster && (await uploadOnce(file.poster, { signal })),
      };
    } catch (error) {
      throw signal.aborted ? new ApiError({ code: 'upload_cancelled' }) : error;
    } finally {
      // axios throttles progress events, so one can still arrive after the request has ended.
      controllerRef.current.abort();
      setProgress(null);
    }
  }

  return {
    progress,
    isUploading: progress !== null,
    start,
    cancel: () => controllerRef.current.abort(),
  };
}
