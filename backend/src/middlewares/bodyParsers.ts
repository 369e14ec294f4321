import { ApiError } from '@qist/contract'
import { LIMITS } from '@qist/rules'
import express, { type RequestHandler } from 'express'
import multer from 'multer'

import { getErrorCode } from '@/config/logger'

const receivePhoto = multer({ limits: { fileSize: LIMITS.photoBytes, files: 1, fields: 5, fieldSize: 1024 } }).single(
  'photo',
)

// Every content type is parsed. An ignored body would read as a request with all optional fields left out.
export const parseJsonBody = express.json({ limit: LIMITS.jsonBodyBytes, type: () => true })

export const parsePhotoBody: RequestHandler = (request, response, next) => {
  receivePhoto(request, response, (error?: unknown) => {
    if (error) {
      next(new ApiError(getErrorCode(error) === 'LIMIT_FILE_SIZE' ? 'photo_too_large' : 'malformed_request'))
      return
    }
    request.body = { photo: request.file?.buffer }
    next()
  })
}
