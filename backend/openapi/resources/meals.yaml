paths:
  /meals:
    get:
      operationId: listMeals
      parameters:
        - $ref: '#/components/parameters/UserId'
        - $ref: '#/components/parameters/From'
        - $ref: '#/components/parameters/To'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        200:
          description: Newest date first.
          content: { application/json: { schema: { $ref: '#/components/schemas/MealPage' } } }
    post:
      operationId: createMeal
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/MealInput' } } }
      responses:
        201: &mealResponse
          description: The meal.
          content: { application/json: { schema: { $ref: '#/components/schemas/Meal' } } }
  /meals/{id}:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    put:
      operationId: updateMeal
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/MealChanges' } } }
      responses:
        200: *mealResponse
    delete:
      operationId: deleteMeal
      responses:
        204: { $ref: '#/components/responses/Empty' }
  /nutrition-target:
    get:
      operationId: getNutritionTarget
      parameters:
        - $ref: '#/components/parameters/UserId'
      responses:
        200: &targetResponse
          description: The daily targets.
          content: { application/json: { schema: { $ref: '#/components/schemas/NutritionTarget' } } }
    put:
      operationId: updateNutritionTarget
      description: Sets the targets of the caller, or of the caller's client `userId`.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/NutritionTarget' } } }
      responses:
        200: *targetResponse
schemas:
  FoodEntry:
    type: object
    required: [name, kcal]
    properties: &foodFields
      name: { type: string, maxLength: 200 }
      portion: { type: string, maxLength: 100 }
      kcal: { type: integer, description: 0 to 5000. }
      proteinG: { type: number, description: 0 to 1250. }
      carbsG: { type: number, description: 0 to 1250. }
      fatG: { type: number, description: 0 to 1250. }
  MealChanges:
    type: object
    required: [date, mealType, name, kcal]
    additionalProperties: false
    properties: &editableFields
      <<: *foodFields
      date: { $ref: '#/components/schemas/Date' }
      timezone: { $ref: '#/components/schemas/Timezone' }
      mealType: { type: string, enum: [breakfast, lunch, dinner, snack] }
  MealInput:
    type: object
    required: [id, date, mealType, name, kcal]
    additionalProperties: false
    properties: &mealFields
      <<: *editableFields
      id: { $ref: '#/components/schemas/Id' }
      source: { type: string, enum: [manual, device] }
      provider: { $ref: '#/components/schemas/ImportProvider' }
  Meal:
    type: object
    required: [id, userId, date, mealType, name, portion, kcal, proteinG, carbsG, fatG, source, createdAt]
    properties:
      <<: *mealFields
      userId: { $ref: '#/components/schemas/Id' }
      createdAt: { $ref: '#/components/schemas/Timestamp' }
  MealPage:
    type: object
    required: [items]
    properties:
      items: { type: array, items: { $ref: '#/components/schemas/Meal' } }
      nextCursor: { $ref: '#/components/schemas/NextCursor' }
  RecentFood:
    type: object
    required: [name, portion, kcal, proteinG, carbsG, fatG, createdAt]
    properties:
      <<: *foodFields
      createdAt: { $ref: '#/components/schemas/Timestamp' }
  NutritionTarget:
    type: object
    additionalProperties: false
    properties:
      userId: { $ref: '#/components/schemas/Id' }
      kcal: { type: integer, nullable: true, description: 500 to 10000. }
      proteinG: { type: integer, nullable: true, description: 10 to 500. }
snapshotProperties:
  meals: { $ref: '#/components/schemas/MealPage' }
  recentFoods: { type: array, items: { $ref: '#/components/schemas/RecentFood' } }
  nutritionTarget: { $ref: '#/components/schemas/NutritionTarget' }
