paths:
  /foods:
    get:
      operationId: searchFoods
      description: Searches the USDA food table. Misspelled words are corrected, and the first 8 words count.
      parameters:
        - {
            name: query,
            in: query,
            required: true,
            allowReserved: true,
            schema: { type: string, maxLength: 100 },
          }
        - { name: limit, in: query, schema: { type: integer, minimum: 1, maximum: 50, default: 20 } }
      responses:
        200:
          description: Best match first.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/Food' } }
schemas:
  Food:
    type: object
    description: Nutrients are per 100 g.
    required: [id, name, description, kcal, proteinG, carbsG, fatG, portions]
    properties:
      id: { type: string, description: The USDA number. }
      name: { type: string, description: 'The everyday name of a common food, or else its description.' }
      description: { type: string, description: The USDA description. }
      kcal: { type: number }
      proteinG: { type: number }
      carbsG: { type: number }
      fatG: { type: number }
      portions:
        type: array
        items:
          type: object
          required: [label, grams]
          properties:
            label: { type: string }
            grams: { type: number }
