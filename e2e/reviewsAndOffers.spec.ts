import { getBody } from '../backend/__tests__/support/client'
import { expect, LANGUAGES, test } from './support/fixtures'

test.beforeEach(async ({ backend }) => {
  await getBody((await backend.signIn()).put('/reviews/mine', { rating: 5, text: 'Clear figures' }))
})

for (const locale of LANGUAGES) {
  test.describe(locale, () => {
    test.use({ locale })

    test('check 12: writing, editing and deleting a review each recalculate the average', async ({ app, backend }) => {
      const publishRating = async (rating) => {
        await app.getByRole('radio', 'review.stars', { rating }).click()
        await app.fillField('review.text', 'Slow reply')
        await app.pressButton('review.publish')
      }
      await app.openAs(await backend.signIn(), '/reviews')
      await app.pressButton('review.write')
      await publishRating(2)
      await expect(app.getByTestId('average-rating')).toContainText('3.5')
      await app.pressButton('common.edit')
      await publishRating(3)
      await expect(app.getByTestId('average-rating')).toContainText('4.0')
      await app.pressButton('common.delete')
      await app.pressButton('review.deleteReview')
      await expect(app.getByTestId('average-rating')).toContainText('5.0')
      await expect(app.getByText('Slow reply')).toHaveCount(0)
    })

    test('an offer reaches the inbox in the language of the reader and opens its car', async ({
      app,
      desk,
      backend,
    }) => {
      const titles = { en: 'Free delivery', ar: 'توصيل مجاني' }
      const customer = await backend.signIn()
      const car = await backend.createCar()
      await desk.pressButton('staff.offers')
      for (const language of LANGUAGES) {
        await desk.fillField(`staff.title_${language}`, titles[language])
        await desk.fillField(`staff.body_${language}`, '…')
      }
      await desk.pressButton(/^(Car|السيارة) \(/)
      await desk.getOption(/8,000\.000/).click()
      await desk.pressButton('staff.reviewOffer')
      await expect(desk.page.getByRole('dialog')).toContainText(desk.translate('staff.audience', { count: 2 }))
      await desk.pressButton('staff.sendOffer')

      await app.openAs(customer, '/notifications')
      await app.pressButton(new RegExp(`^${titles[locale]}`))
      await expect(app.page).toHaveURL(`/cars/${car.id}`)
    })
  })
}

test('staff hide a review', async ({ app, desk }) => {
  await desk.pressButton('Reviews')
  await desk.pressButton('Hide')
  await desk.getByRole('button', 'review.show').waitFor()
  await app.page.goto('/reviews')
  await expect(app.getByText('No reviews yet')).toBeVisible()
})
