function serializeFormData(body: unknown): FormData {
  const formData = new FormData();
  for (const [name, value] of Object.entries(body as Record<string, unknown>)) {
    if (value === undefined || value === null) continue;
    if (typeof value === 'object') formData.append(name, value as Blob);
    else formData.append(name, String(value));
  }
  return formData;
}

/**
 * Options for a multipart operation. The generated serializer would turn React Native's file
 * objects into JSON, and Android rejects a form body under axios's default content type.
 */
export const UPLOAD_OPTIONS = {
  bodySerializer: serializeFormData,
  headers: { 'Content-Type': 'multipart/form-data' },
};
