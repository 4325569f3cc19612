paths:
  /media:
    post:
      summary: Upload a photo (20 MB, 50 megapixels) or a video (200 MB, 3 minutes). Its metadata is removed.
      requestBody:
        content:
          multipart/form-data:
            schema: { required: [file], properties: { file: { type: string, format: binary } } }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema:
                properties:
                  data: { properties: { url: { type: string } } }
        default: { $ref: 'common.yaml#/responses/refused' }
  /media/{id}:
    parameters: [{ $ref: 'common.yaml#/parameters/id' }]
    get:
      summary: A file, by a signed URL from another answer
      security: []
      parameters:
        - { name: expires, in: query, required: true, schema: { type: integer } }
        - { name: signature, in: query, required: true, schema: { type: string } }
      responses:
        '200': { description: The file, content: { image/webp: {}, video/mp4: {}, video/webm: {} } }
        '206':
          {
            description: The requested range,
            content: { image/webp: {}, video/mp4: {}, video/webm: {} },
          }
        default: { $ref: 'common.yaml#/responses/refused' }
