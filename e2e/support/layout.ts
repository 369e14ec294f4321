import { AxeBuilder } from '@axe-core/playwright'

/** Returns visible text that is cut off or that runs past the side of a clipping ancestor or of the screen. */
export const findClippedText = (page) =>
  page.evaluate(() => {
    const clippedTexts = []
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT)
    while (walker.nextNode()) {
      const element = walker.currentNode.parentElement
      if (
        !walker.currentNode.data.trim() ||
        !element.checkVisibility() ||
        element.closest('[aria-hidden=true], textarea')
      ) {
        continue
      }
      const range = document.createRange()
      range.selectNode(walker.currentNode)
      const textBox = range.getBoundingClientRect()
      for (let ancestor = element; ancestor; ancestor = ancestor.parentElement) {
        const box = ancestor.getBoundingClientRect()
        const isBoundary =
          getComputedStyle(ancestor).overflowX !== 'visible' || ancestor.matches('[role=radio], [role=tab]')
        if (isBoundary && (textBox.left < box.left - 4 || textBox.right > box.right + 4)) {
          clippedTexts.push(walker.currentNode.data)
          break
        }
      }
    }
    return clippedTexts
  })

export const findSeriousViolations = async (page) => {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze()
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 300)}`)
}
